import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

const styles = StyleSheet.create({
  group: { gap: 6 },
  title: { color: '#B9C7C2', fontSize: 12, fontWeight: '700' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    borderRadius: 8,
    backgroundColor: '#2B3A36',
    paddingHorizontal: 10,
    paddingVertical: 7,
    maxWidth: '100%',
  },
  selectedButton: { backgroundColor: '#437251' },
  buttonText: { color: '#FFFFFF', fontSize: 13 },
});

export function PanelGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
}

export function PanelButton({ label, onPress, isSelected }: PanelButtonProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={[styles.button, isSelected && styles.selectedButton]}>
      <Text style={styles.buttonText}>{label}</Text>
    </Pressable>
  );
}

interface PanelChoiceProps<Value> {
  title: string;
  /** The first value is the initial one. */
  values: readonly Value[];
  onChange: (value: Value) => void;
}

export function PanelChoice<Value extends string>({
  title,
  values,
  onChange,
}: PanelChoiceProps<Value>): ReactElement {
  const [selectedValue, setSelectedValue] = useState(values[0]);
  function selectValue(value: Value): void {
    setSelectedValue(value);
    onChange(value);
  }
  return (
    <PanelGroup title={title}>
      {values.map((value) => (
        <PanelButton
          key={value}
          label={value}
          isSelected={value === selectedValue}
          onPress={() => selectValue(value)}
        />
      ))}
    </PanelGroup>
  );
}
