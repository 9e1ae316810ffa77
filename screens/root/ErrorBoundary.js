import { router } from 'expo-router';
import { Component } from 'react';
import { strings } from '../../locales';
import { hideToast, useOverlays } from '../../stores/overlays';
import { Failure } from './Failure';

const text = strings.common.brokenScreen;

/** Takes the place of whatever could not be drawn. */
export function BrokenScreen({ retry }) {
  function goHome() {
    useOverlays.getState().dialogs.forEach(({ dismiss }) => dismiss());
    hideToast();
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
    retry();
  }
  return (
    <Failure title={text.title} message={text.message} action={{ label: text.goHome, onPress: goHome }} />
  );
}

/**
 * For what lies outside the screens: dialogs, toasts and navigators. The router's own boundary on the
 * root layout would launch the app a second time, under jobs that are still running.
 */
export class ErrorBoundary extends Component {
  state = { isBroken: false };

  static getDerivedStateFromError = () => ({ isBroken: true });

  render() {
    if (!this.state.isBroken) return this.props.children;
    return <BrokenScreen retry={() => this.setState({ isBroken: false })} />;
  }
}
