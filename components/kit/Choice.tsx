import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/kit/Buttons';
import { Empty } from '@/components/kit/Empty';
import { Glyph } from '@/components/kit/Glyph';
import { Labelled } from '@/components/kit/Labelled';
import { Mark } from '@/components/kit/Mark';
import { Page } from '@/components/kit/Page';
import { Row } from '@/components/kit/Row';
import { Sheet } from '@/components/kit/Sheet';
import { Tap } from '@/components/kit/Tap';
import { Words } from '@/components/kit/Words';

export interface Option<Value> {
  value: Value;
  title: string;
  detail?: string;
  /** Kept out of the way until the user asks for more. */
  isRare?: boolean;
}

interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value?: Value;
  onChange(value: Value): void;
  /** What to do when there are no options. */
  emptyHint?: string;
}

export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  emptyHint,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = options.filter((option) => showsAll || !option.isRare || option.value === value);
  return (
    <Sheet onClose={onClose}>
      <Page title={label}>
        {options.length === 0 && <Empty title="Nothing to choose" hint={emptyHint} />}
        {shown.map((option, index) => (
          <Row
            key={index}
            title={option.title}
            detail={option.detail}
            onPress={() => {
              onClose();
              if (option.value !== value) onChange(option.value);
            }}
          >
            {option.value === value && <Mark icon="check" word="Chosen" />}
          </Row>
        ))}
        {shown.length < options.length && <Button icon="expand-more" label="More" onPress={() => setShowsAll(true)} />}
      </Page>
    </Sheet>
  );
}

/** A field whose options take a page of their own. */
export function Choice<Value>({ error, ...choice }: ChoiceProps<Value> & { error?: string }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value)?.title;
  return (
    <Labelled label={choice.label} error={error}>
      <Tap aria-label={`${choice.label}: ${chosen ?? 'choose'}`} onPress={() => setOpen(true)} style={styles.field}>
        <Words size="large" tone={chosen ? 'ink' : 'grey'} style={styles.chosen}>
          {chosen ?? 'Choose'}
        </Words>
        <Glyph name="chevron-right" />
      </Tap>
      {isOpen && <ChoiceSheet {...choice} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -10, marginBottom: -4 },
  chosen: { flex: 1 },
});
