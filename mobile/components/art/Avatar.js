import { radius, tones } from "../../theme";
import IconTile from "./IconTile";

const TONES = ["success", "info", "warning"];

export default function Avatar({ name, size = 40, style }) {
  const words = name?.match(/[^\s(“"«]\S*/g) ?? [];
  const initials = words.slice(0, 2).map(([first]) => first.toUpperCase());
  const tone =
    TONES[initials.reduce((sum, letter) => sum + letter.codePointAt(0), 0) % TONES.length];
  return (
    <IconTile
      icon={words.length === 0 ? "person" : undefined}
      initials={initials.join("")}
      tone={tone}
      size={size}
      style={[
        { borderRadius: radius.round, borderWidth: 1, borderColor: tones[tone].border },
        style,
      ]}
    />
  );
}
