/** Turns what React Navigation gives a tab bar into options, the chosen one and a way to choose. */
export default function navigatorTabs({ state, descriptors, navigation }) {
  const value = state.routes[state.index].key;
  const options = state.routes.map(({ key, name }) => {
    const { title = name, tabBarBadge, icons } = descriptors[key].options;
    return { value: key, label: title, badge: tabBarBadge, icons };
  });

  function onChange(key) {
    const { name, params } = state.routes.find((route) => route.key === key);
    const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (key !== value && !event.defaultPrevented) navigation.navigate(name, params);
  }

  return { options, value, onChange };
}
