import { Button } from "@outcrop/ui/button";
import { Dialog } from "@outcrop/ui/dialog";
import { Section } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { TileAddress } from "./tile-address";
import { TileCacheRow } from "./tile-cache-row";
import { useTileAddressesController } from "./use-tile-addresses-controller";

export function TilesSection() {
  const { addresses, question } = useTileAddressesController();
  return (
    <Section title="Map tiles">
      {addresses.map((address) => (
        <TileAddress key={address.label} {...address} />
      ))}
      <TileCacheRow />
      {question && (
        <Dialog
          title="Apply the tile address?"
          onClose={question.stay}
          actions={
            <>
              <Button label="Keep editing" onPress={question.stay} />
              <Button label="Discard" onPress={question.discard} />
              <Button label="Apply address" variant="primary" onPress={question.apply} />
            </>
          }
        >
          <Text>The map will not use the address that you typed until it is applied.</Text>
        </Dialog>
      )}
    </Section>
  );
}
