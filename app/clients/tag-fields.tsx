import { type ReactElement, type ReactNode, useState } from 'react';
import { type ControllerRenderProps, useController } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { type ClientFormValues, type TagInput, tagInputSchema } from '@/lib/domain/client-form';
import { listDrinkSuggestions } from '@/lib/domain/client-suggestions';

import type { ClientFormFieldProps } from './client-form-control';

interface TagFieldProps {
  field: ControllerRenderProps<ClientFormValues, 'drinks' | 'topics'>;
  /** The tags that were added, drawn above the input. */
  children: ReactNode;
}

function removeItem({ items, draft }: TagInput, removedIndex: number): TagInput {
  return { items: items.filter((_item, index) => index !== removedIndex), draft };
}

/** The draft is part of the form's value, so Save keeps text that was typed and not added. */
function TagField({ field: { name, ref, value, onChange }, children }: TagFieldProps): ReactElement {
  const { t } = useFormatter();
  const tags = tagInputSchema.safeParse(value);

  function addDraft(): void {
    if (tags.success) onChange({ items: tags.data, draft: '' });
  }

  return (
    <View className="gap-1.5">
      <Text variant="detailStrong" color="muted">
        {t(`clients.${name}.title`)}
      </Text>
      {children}
      <TextField
        ref={ref}
        isLabelHidden
        label={t(`clients.${name}.input`)}
        placeholder={t(`clients.${name}.input`)}
        value={value.draft}
        onChangeText={(draft) => onChange({ ...value, draft })}
        issue={tags.error?.issues[0].message}
        onSubmitEditing={addDraft}
        submitBehavior="submit"
        trailing={
          value.draft.trim() !== '' && (
            <IconButton icon="plus" variant="filled" label={t(`clients.${name}.add`)} onPress={addDraft} />
          )
        }
      />
    </View>
  );
}

export function DrinksField({ control }: ClientFormFieldProps): ReactElement {
  const { t, formatPrivateText, isDiscreet } = useFormatter();
  const { field } = useController({ control, name: 'drinks' });
  const { items, draft } = field.value;
  const store = useAppStore();
  // Read once, so that saving this client does not render the closing form again.
  const [clients] = useState(() => store.state.getState().dataset.clients);
  const suggestions = isDiscreet ? [] : listDrinkSuggestions(clients, draft, items);
  return (
    <View>
      <TagField field={field}>
        {items.length > 0 && (
          <View className="-my-1 flex-row flex-wrap gap-x-2">
            {items.map((drink, index) => (
              <Chip
                key={index}
                label={formatPrivateText(drink)}
                accessibilityLabel={t('clients.fields.remove', { text: formatPrivateText(drink) })}
                trailing={<Icon name="close" size={15} color="muted" />}
                onPress={() => field.onChange(removeItem(field.value, index))}
              />
            ))}
          </View>
        )}
      </TagField>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-gutter"
        contentContainerClassName="gap-2 px-gutter"
      >
        {suggestions.map((drink) => (
          <Chip
            key={drink}
            icon="plus"
            iconColor="primary"
            label={drink}
            accessibilityLabel={t('clients.drinks.addSuggestion', { drink })}
            onPress={() => field.onChange({ items: [...items, drink], draft: '' })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

export function TopicsField({ control }: ClientFormFieldProps): ReactElement {
  const { t } = useFormatter();
  const { field } = useController({ control, name: 'topics' });
  const { items, draft } = field.value;

  function renderTopic(topic: string, index: number): ReactElement {
    const label = t('clients.topics.item', { number: index + 1 });
    const replaceTopic = (text: string): void =>
      field.onChange({ items: items.map((item, otherIndex) => (otherIndex === index ? text : item)), draft });
    return (
      <TextField
        // Remounts when topics shift, so that an input unmasked by typing never shows another topic.
        key={`${items.length}/${index}`}
        isLabelHidden
        label={label}
        value={topic}
        onChangeText={replaceTopic}
        trailing={
          <IconButton
            icon="close"
            variant="plain"
            label={t('clients.fields.remove', { text: label })}
            onPress={() => field.onChange(removeItem(field.value, index))}
          />
        }
      />
    );
  }

  return <TagField field={field}>{items.map(renderTopic)}</TagField>;
}
