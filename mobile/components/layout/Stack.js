import { View } from "react-native";
import { spaceOf } from "../../theme";

export default function Stack({ gap = "md", align, flex, style, ...props }) {
  const layout = { gap: spaceOf(gap), alignItems: align, flex: flex === true ? 1 : flex };
  return <View style={[layout, style]} {...props} />;
}
