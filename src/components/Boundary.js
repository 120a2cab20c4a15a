import { Component } from 'react';
import { useLog } from '../context/stores.js';

class Catcher extends Component {
  state = { failed: false };

  retry = () => this.setState({ failed: false });

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    this.props.log.error(`could not show ${this.props.name}`, error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.failed ? <Fallback retry={this.retry} /> : children;
  }
}

/** Logs a render error of its children under `name`, and shows `<Fallback retry>` in their place. */
export function Boundary(props) {
  return <Catcher {...props} log={useLog()} />;
}
