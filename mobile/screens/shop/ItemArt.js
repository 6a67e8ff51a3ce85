import AnimalArt from "../../components/art/AnimalArt";
import IconTile from "../../components/art/IconTile";
import MeatArt from "./MeatArt";

/** The picture of a catalogue item or of an order's line. */
export default function ItemArt({ item: { unit, animal }, size, radius }) {
  if (unit === "kg") return <MeatArt size={size} radius={radius} />;
  if (animal) return <AnimalArt animal={animal} size={size} radius={radius} />;
  return <IconTile icon="storefront-outline" size={size} />;
}
