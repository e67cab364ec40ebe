import {Component} from 'react';
import {Screen} from '../layout/Screen';
import {Button} from './Button';
import {ErrorState} from './ErrorState';

/** Replaces children that fail to render with a screen that remounts them or calls `onBack`. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  handleRetry = () => {
    this.props.onReset?.();
    this.setState({hasError: false});
  };

  render() {
    const {onBack, children} = this.props;
    if (!this.state.hasError) return children;

    return (
      <Screen>
        <ErrorState
          message="This screen could not be shown. Your saved work is safe."
          onRetry={this.handleRetry}>
          {onBack ? <Button variant="text" label="Go back" onPress={() => onBack()} /> : null}
        </ErrorState>
      </Screen>
    );
  }
}
