import { xor } from 'es-toolkit/array';
import { useAtom, useSetAtom } from 'jotai';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useCatalog } from '@/data/content/use-catalog';
import type { Element } from '@/schema/catalog';
import { Chip, ChipStrip } from '@/ui/chip';
import { ElementMark } from '@/ui/element';
import type { Glyph } from '@/ui/icon';
import { Picker } from '@/ui/picker';
import { space } from '@/ui/theme';
import { CAUGHT_CHOICES, dexFiltersAtom, dexOrderAtom, SORT_ORDERS } from './dex-filters';

const ALL_REGIONS = { id: '', name: 'All regions' };

interface ChoiceChipProps<Id extends string> {
  title: string;
  icon: Glyph;
  choices: readonly { id: Id; name: string }[];
  value: Id;
  onChange: (id: Id) => void;
}

function ChoiceChip<Id extends string>({ title, icon, choices, value, onChange }: ChoiceChipProps<Id>): ReactNode {
  const [open, setOpen] = useState(false);
  const name = choices.find((choice) => choice.id === value)?.name ?? '';
  return (
    <>
      <Chip label={name} aria-label={`${title}: ${name}`} icon={icon} onPress={() => setOpen(true)} />
      {open && (
        <Picker
          title={title}
          items={choices}
          selectedId={value}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function ElementChip({ element, selected }: { element: Element; selected: boolean }): ReactNode {
  const setFilters = useSetAtom(dexFiltersAtom);
  return (
    <Chip
      label={element.name}
      leading={<ElementMark element={element} size={20} />}
      selected={selected}
      onPress={() => setFilters((filters) => ({ ...filters, elementIds: xor(filters.elementIds, [element.id]) }))}
    />
  );
}

export function FilterBar(): ReactNode {
  const { elements, regions } = useCatalog();
  const [filters, setFilters] = useAtom(dexFiltersAtom);
  const [order, setOrder] = useAtom(dexOrderAtom);
  return (
    <View style={{ paddingHorizontal: space.lg }}>
      <ChipStrip label="Sort and filter">
        <ChoiceChip title="Sort by" icon={ArrowUpDown} choices={SORT_ORDERS} value={order} onChange={setOrder} />
        {regions.length > 0 && (
          <ChoiceChip
            title="Region"
            icon={MapPin}
            choices={[ALL_REGIONS, ...regions]}
            value={filters.regionId ?? ALL_REGIONS.id}
            onChange={(id) => setFilters({ ...filters, regionId: id === ALL_REGIONS.id ? null : id })}
          />
        )}
        <ChoiceChip
          title="Collection"
          icon={CircleCheckBig}
          choices={CAUGHT_CHOICES}
          value={filters.caught}
          onChange={(caught) => setFilters({ ...filters, caught })}
        />
      </ChipStrip>
      <ChipStrip label="Elements">
        {elements.map((element) => (
          <ElementChip key={element.id} element={element} selected={filters.elementIds.includes(element.id)} />
        ))}
      </ChipStrip>
    </View>
  );
}
