import { isFiltering, NO_FILTER, NO_FORMATION, type RecordFilter } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { SectionTitle } from "@outcrop/ui/rows";
import { Swatch } from "@outcrop/ui/swatch";
import { Checkbox } from "@outcrop/ui/toggles";
import { SectionList } from "react-native";
import { PanelHeader } from "../../../components/panel-header";
import { TypeSymbol } from "../../../components/type-symbol";
import { useAreaData, useOpenArea } from "../../../state/open-area-context";
import { useRecordTypes } from "../../../state/record-types";

interface Group {
  readonly key: keyof RecordFilter;
  readonly title: string;
  readonly data: readonly {
    readonly id: string;
    readonly name: string;
    readonly colorHex?: string;
  }[];
}

export function FilterChoices({ onDone }: { readonly onDone: () => void }) {
  const { setFilter } = useOpenArea();
  const filter = useAreaData("filter");
  const groups: Group[] = [
    { key: "typeIds", title: "Only these types", data: useRecordTypes().types },
    {
      key: "formationIds",
      title: "Only these formations",
      data: [...useAreaData("formations"), NO_FORMATION],
    },
  ];

  function toggle(key: keyof RecordFilter, id: string): void {
    const ids = new Set(filter[key]);
    if (!ids.delete(id)) ids.add(id);
    setFilter({ ...filter, [key]: ids });
  }

  return (
    <>
      <PanelHeader title="Filter">
        {isFiltering(filter) && (
          <Button label="Show everything" variant="link" onPress={() => setFilter(NO_FILTER)} />
        )}
        <Button label="Done" variant="tonal" className="mr-2" onPress={onDone} />
      </PanelHeader>
      <SectionList
        sections={groups}
        extraData={filter}
        initialNumToRender={24}
        stickySectionHeadersEnabled={false}
        keyExtractor={({ id }) => `id:${id}`}
        renderSectionHeader={({ section }) => (
          <SectionTitle className="px-4 pt-3">{section.title}</SectionTitle>
        )}
        renderItem={({ item: { id, name, colorHex }, section: { key } }) => (
          <Checkbox
            label={name}
            picture={colorHex ? <Swatch color={colorHex} /> : <TypeSymbol typeId={id} />}
            isOn={filter[key].has(id)}
            onChange={() => toggle(key, id)}
          />
        )}
      />
    </>
  );
}
