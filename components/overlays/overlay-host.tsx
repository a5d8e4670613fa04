import {
  type ComponentType,
  createElement,
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { SheetName, SheetParams } from '@/constants/routes';
import { createOverlays, findTopLayer, type Layer, type LayerContent } from '@/hooks/overlay-store';
import { LayerIdContext, OverlaysContext, useOverlays } from '@/hooks/use-overlays';

import { Dialog } from './dialog';
import { ToastView } from './toast-view';
import { TRANSITION_MS } from './layer-transition';

/** Each entry is a getter, so that a sheet's module is evaluated when it first opens. */
export type SheetRegistry = { [Name in SheetName]: () => ComponentType<SheetParams[Name]> };

const LayerBody = memo(function LayerBody({
  content,
  sheets,
}: {
  content: LayerContent;
  sheets: SheetRegistry;
}): ReactElement {
  switch (content.kind) {
    case 'route':
      return createElement(sheets[content.name]() as ComponentType<object>, content.params);
    case 'element':
      return content.element;
    case 'dialog':
      return <Dialog request={content.request} onAnswer={content.resolve} />;
  }
});

function LayerView({
  layer,
  isTop,
  sheets,
}: {
  layer: Layer;
  isTop: boolean;
  sheets: SheetRegistry;
}): ReactElement {
  const { removeLayer } = useOverlays();
  const { id, content, isClosing } = layer;

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => removeLayer(id), TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [id, isClosing, removeLayer]);

  return (
    <View aria-hidden={!isTop} collapsable={false} style={StyleSheet.absoluteFill}>
      <LayerIdContext value={id}>
        <LayerBody content={content} sheets={sheets} />
      </LayerIdContext>
      {/* Absorbs the second tap of a double tap, which would otherwise act again or reach the screen below. */}
      {isClosing && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

interface OverlayHostProps {
  sheets: SheetRegistry;
  children: ReactNode;
}

/** Draws sheets, dialogs and the toast above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ sheets, children }: OverlayHostProps): ReactElement {
  const [overlays] = useState(createOverlays);
  const { layers, toast } = useStore(overlays.state);
  const topLayer = findTopLayer(layers);
  // A new toast fades in from nothing, so it renders after the change that it reports. An old one goes at once.
  const isToastCurrent = useDeferredValue(toast) === toast;
  return (
    <OverlaysContext value={overlays}>
      <View aria-hidden={topLayer !== undefined} collapsable={false} className="flex-1">
        {children}
      </View>
      {layers.map((layer) => (
        <LayerView key={layer.id} layer={layer} isTop={layer === topLayer} sheets={sheets} />
      ))}
      {toast && isToastCurrent && (
        <ToastView key={`toast-${toast.id}`} toast={toast} isAtTop={topLayer !== undefined} />
      )}
    </OverlaysContext>
  );
}
