import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '@/components/kit/Buttons';
import type { Option } from '@/components/kit/Choice';
import { Glyph } from '@/components/kit/Glyph';
import { Labelled } from '@/components/kit/Labelled';
import { Tap } from '@/components/kit/Tap';
import { Words } from '@/components/kit/Words';
import { SPACE } from '@/utils/theme';

interface RadiosProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  error?: string;
}

/** A choice among so few that they all fit in view. */
export function Radios<Value>({ label, options, value, onChange, error }: RadiosProps<Value>): ReactNode {
  return (
    <Labelled label={label} error={error}>
      <View role="radiogroup" aria-label={label}>
        <ButtonRow>
          {options.map((option) => (
            <Tap
              key={option.title}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              style={styles.option}
            >
              <Glyph name={option.value === value ? 'radio-button-checked' : 'radio-button-unchecked'} size={20} />
              <Words>{option.title}</Words>
            </Tap>
          ))}
        </ButtonRow>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  option: { gap: SPACE.small },
});
