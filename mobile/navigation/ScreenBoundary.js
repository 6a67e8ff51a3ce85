import { Component } from "react";

import Screen from "../components/pages/Screen";

/** Keeps a screen that fails to draw from taking the app with it: Back and Retry still work. */
export default class ScreenBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    const refresh = () => this.setState({ failed: false });
    return <Screen resource={{ error: { code: "unexpected" }, refresh }} />;
  }
}
