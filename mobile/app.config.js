// What app.json cannot know: the links of the server that the app is built for open the app.
module.exports = ({ config }) => {
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address?.startsWith("https://")) return config;
  const { host, hostname } = new URL(address);
  const links = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, pathPrefix: "/app/" }],
  };
  return {
    ...config,
    android: { ...config.android, intentFilters: [links] },
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
  };
};
