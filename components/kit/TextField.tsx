import type { ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { IconButton } from '@/components/kit/Buttons';
import { Hint, Labelled } from '@/components/kit/Labelled';
import { usePalette } from '@/contexts/palette';
import { FONT, TARGET, TYPE } from '@/utils/theme';

const EXACT: TextInputProps = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

// iOS's number pads have no minus sign. Android's has one, but on some phones no space or colon.
const KEYPADS = {
  words: { autoCorrect: false },
  prose: { autoCorrect: false, multiline: true },
  code: EXACT,
  number: { ...EXACT, keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
  figures: { ...EXACT, keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default' },
} satisfies Record<string, TextInputProps>;

// Phones do this unasked.
const GROWS_WITH_TEXT = { fieldSizing: 'content' } as TextStyle;

export type Keypad = keyof typeof KEYPADS;

interface TextFieldProps {
  label: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  error?: string;
  hint?: string;
  placeholder?: string;
  keypad?: Keypad;
  autoFocus?: boolean;
}

export function TextField({
  label,
  value,
  onChange,
  onSubmit,
  error,
  hint,
  keypad = 'words',
  ...input
}: TextFieldProps): ReactNode {
  const { ink, grey, red } = usePalette();
  return (
    <Labelled label={label} error={error}>
      <View style={[styles.line, { borderColor: error ? red : ink }]}>
        <TextInput
          {...KEYPADS[keypad]}
          {...input}
          aria-label={label}
          autoComplete="off"
          value={value}
          onChangeText={onChange}
          onSubmitEditing={() => onSubmit?.()}
          blurOnSubmit={keypad !== 'prose' || onSubmit !== undefined}
          placeholderTextColor={grey}
          cursorColor={ink}
          selectionColor={grey}
          style={[styles.input, GROWS_WITH_TEXT, { color: ink }]}
        />
        {value !== '' && <IconButton icon="close" size={20} label={`Clear ${label}`} onPress={() => onChange('')} />}
      </View>
      {hint && !error ? <Hint>{hint}</Hint> : null}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, marginTop: -6, marginBottom: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    maxHeight: 5 * TARGET,
    paddingHorizontal: 0,
    paddingVertical: 11,
    fontFamily: FONT,
    fontSize: TYPE.large,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
