import { mdiAlertOutline } from '@mdi/js';
import { Component, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useCommonText } from '../platform';
import { Button, EmptyState, Spinner } from '../ui';

function Failure({ reason, onRetry }: { reason: 'fault' | 'couldNotLoad'; onRetry(): void }) {
  const common = useCommonText();
  return (
    <EmptyState
      icon={mdiAlertOutline}
      title={common(reason)}
      action={<Button label={common('retry')} onPress={onRetry} />}
    />
  );
}

class FaultBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };
  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    return this.state.failed ? (
      <Failure reason="fault" onRetry={() => this.setState({ failed: false })} />
    ) : (
      this.props.children
    );
  }
}

/** A component whose code is fetched when first shown or preloaded, and whose faults stay within it. */
export function deferred(load: () => Promise<{ default: ComponentType }>) {
  let loaded: { default: ComponentType } | undefined;
  const preload = async () => (loaded ??= await load());

  function Deferred() {
    const [module, setModule] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      if (!failed) preload().then(setModule, () => setFailed(true));
    }, [failed]);
    // After an upgrade the old script's name is gone, so a browser needs the new page.
    const retry = () => (Platform.OS === 'web' ? window.location.reload() : setFailed(false));
    if (!module) return failed ? <Failure reason="couldNotLoad" onRetry={retry} /> : <Spinner />;
    return (
      <FaultBoundary>
        <module.default />
      </FaultBoundary>
    );
  }

  return Object.assign(Deferred, { preload });
}
