import Stack from "./Stack";

export default function Row({
  gap = "sm",
  align = "center",
  justify,
  between,
  wrap,
  style,
  ...props
}) {
  const layout = {
    flexDirection: "row",
    flexWrap: wrap ? "wrap" : "nowrap",
    justifyContent: between ? "space-between" : justify,
  };
  return <Stack gap={gap} align={align} style={[layout, style]} {...props} />;
}
