import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { IconButton } from '@/components/kit/Buttons';
import { Glyph } from '@/components/kit/Glyph';
import { Row } from '@/components/kit/Row';
import { usePalette } from '@/contexts/palette';
import { SPACE, TARGET } from '@/utils/theme';

interface OrderedListProps<Item> {
  items: Item[];
  describe(item: Item): { key: string; title: string; detail: string };
  onOpen(item: NoInfer<Item>): void;
  onReorder(items: Item[]): void;
}

/** Rows that are dragged by their handle, or moved one place at a time by buttons. */
export function OrderedList<Item>({ items, describe, onOpen, onReorder }: OrderedListProps<Item>): ReactNode {
  const { ground } = usePalette();

  function move(item: Item, to: number): void {
    const others = items.filter((other) => other !== item);
    onReorder([...others.slice(0, to), item, ...others.slice(to)]);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactNode {
    const { title, detail } = describe(item);
    return (
      <View style={[styles.row, { backgroundColor: ground }]}>
        <Sortable.Handle>
          <View style={styles.handle} testID={`Drag ${title}`}>
            <Glyph name="drag-indicator" tone="grey" />
          </View>
        </Sortable.Handle>
        <View style={styles.main}>
          <Row size="large" title={title} detail={detail} onPress={() => onOpen(item)} />
        </View>
        <IconButton
          icon="keyboard-arrow-up"
          label={`Move ${title} up`}
          disabled={index === 0}
          onPress={() => move(item, index - 1)}
        />
        <IconButton
          icon="keyboard-arrow-down"
          label={`Move ${title} down`}
          disabled={index === items.length - 1}
          onPress={() => move(item, index + 1)}
        />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <Sortable.Grid
        data={items}
        keyExtractor={(item) => describe(item).key}
        renderItem={renderItem}
        onDragEnd={({ data }) => onReorder(data)}
        rowGap={SPACE.small}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={10 * TARGET}
        overDrag="vertical"
        activeItemScale={1}
        activeItemShadowOpacity={0}
        itemEntering={null}
        itemExiting={null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginLeft: -12, marginRight: -SPACE.medium },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
  main: { flex: 1 },
});
