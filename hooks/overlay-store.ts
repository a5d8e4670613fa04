import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SheetName, SheetParams } from '@/constants/routes';

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  choices: { value: Value; label: string; isDestructive?: boolean }[];
  cancelLabel?: string;
}

export interface Toast {
  /** Must not contain a private value. */
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export type LayerContent =
  | { kind: 'route'; name: SheetName; params: object }
  | { kind: 'element'; element: ReactElement }
  | { kind: 'dialog'; request: DialogRequest<unknown>; resolve: (value: unknown) => void };

export interface Layer {
  id: number;
  content: LayerContent;
  /** A closing layer is still animating out, and takes no input. */
  isClosing: boolean;
}

/** Sheets, dialogs and toasts. All render in the React tree, so the lock and the cover stay above them. */
export interface Overlays {
  state: StoreApi<{ layers: Layer[]; toast?: Toast & { id: number } }>;
  /** Opens a feature's sheet above the open ones. */
  openSheet<Name extends SheetName>(name: Name, params: SheetParams[Name]): void;
  /** Opens a shared picker. `element` keeps its props, so it must read private values through hooks. */
  openPicker(element: ReactElement): void;
  /** Resolves the chosen value, or undefined when the user cancels. */
  askChoice<Value>(request: DialogRequest<Value>): Promise<Value | undefined>;
  askConfirmation(
    request: Omit<DialogRequest<true>, 'choices'> & { confirmLabel: string; isDestructive?: boolean },
  ): Promise<boolean>;
  closeLayer(id: number): void;
  /** Call when the closing animation has ended. */
  removeLayer(id: number): void;
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function findTopLayer(layers: Layer[]): Layer | undefined {
  return layers.findLast((layer) => !layer.isClosing);
}

export function createOverlays(): Overlays {
  const state: Overlays['state'] = createStore(() => ({ layers: [] as Layer[] }));
  let lastId = 0;

  function openLayer(content: LayerContent): void {
    Keyboard.dismiss();
    state.setState(({ layers }) => ({
      layers: [...layers, { id: ++lastId, content, isClosing: false }],
      toast: undefined,
    }));
  }

  function askChoice<Value>(request: DialogRequest<Value>): Promise<Value | undefined> {
    return new Promise((resolve) =>
      openLayer({ kind: 'dialog', request, resolve: resolve as (value: unknown) => void }),
    );
  }

  return {
    state,
    askChoice,
    openSheet(name, params) {
      const topContent = findTopLayer(state.getState().layers)?.content;
      const isDoubleTap =
        topContent?.kind === 'route' &&
        topContent.name === name &&
        JSON.stringify(topContent.params) === JSON.stringify(params);
      if (!isDoubleTap) openLayer({ kind: 'route', name, params });
    },
    openPicker: (element) => openLayer({ kind: 'element', element }),
    async askConfirmation({ confirmLabel, isDestructive, ...request }) {
      const answer = await askChoice({
        ...request,
        choices: [{ value: true, label: confirmLabel, isDestructive }],
      });
      return answer === true;
    },
    closeLayer(id) {
      Keyboard.dismiss();
      state.setState(({ layers }) => ({
        layers: layers.map((layer) => (layer.id === id ? { ...layer, isClosing: true } : layer)),
      }));
    },
    removeLayer: (id) =>
      state.setState(({ layers }) => ({ layers: layers.filter((layer) => layer.id !== id) })),
    showToast: (toast) => state.setState({ toast: { ...toast, id: ++lastId } }),
    hideToast: () => state.setState({ toast: undefined }),
  };
}
