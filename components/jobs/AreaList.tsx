import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Input } from '@/components/ui/Input';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space, TOUCH_TARGET } from '@/constants/theme';
import { areaNameAsFound, searchAreas } from '@/domain/areas';
import { useT } from '@/lib/i18n';

type Props = {
  isChosen: (code: string) => boolean;
  onPick: (code: string) => void;
  /** Several areas, whole districts included, instead of one neighbourhood. */
  multiple?: boolean;
  counts?: Partial<Record<string, number>>;
  shortcut?: ReactNode;
};

export function AreaList({ isChosen, onPick, multiple, counts, shortcut }: Props) {
  const t = useT();
  const [search, setSearch] = useState('');
  const { height } = useWindowDimensions();
  const groups = searchAreas(search);

  const option = (code: string, district = false) => {
    const found = areaNameAsFound(code, search);
    const name = district ? t('jobs.areas.whole', { name: found }) : found;
    const count = counts && (counts[code] ?? 0);
    const chosen = isChosen(code);
    const marks = multiple
      ? (['square-outline', 'checkbox'] as const)
      : (['radio-button-off', 'radio-button-on'] as const);
    return (
      <Pressable
        key={code}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={chosen}
        aria-label={count === undefined ? name : `${name}, ${count}`}
        onPress={() => onPick(code)}
        style={({ pressed }) => [styles.option, (pressed || district) && styles.tinted]}
      >
        <Icon name={marks[chosen ? 1 : 0]} size={22} color={chosen ? colors.brand : colors.muted} />
        <Txt kind={district ? 'heading' : 'body'} style={styles.name}>
          {name}
        </Txt>
        <Txt kind="caption" color={colors.muted}>
          {count}
        </Txt>
      </Pressable>
    );
  };

  return (
    // The height stays as the list narrows, so that the search box does not move while she types.
    <View style={[styles.list, { minHeight: height }]}>
      <Input
        label={t('jobs.areas.search')}
        icon="search"
        autoCorrect={false}
        value={search}
        onChangeText={setSearch}
      />
      {search ? null : shortcut}
      {groups.length === 0 && <Txt color={colors.secondary}>{t('jobs.areas.none')}</Txt>}
      {groups.map(({ district, neighbourhoods }) => (
        <View key={district.code}>
          {multiple ? (
            option(district.code, true)
          ) : (
            <Txt kind="heading" color={colors.brand} role="heading" aria-level={2}>
              {district.name}
            </Txt>
          )}
          {neighbourhoods.map(({ code }) => option(code))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: corner.chip,
  },
  tinted: { backgroundColor: colors.field },
  name: { flex: 1 },
});
