import {Component} from 'react';
import FailureScreen from '../FailureScreen';

// React has error boundaries only as classes.
class CrashGuard extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  render() {
    return this.state.hasCrashed ? (
      <FailureScreen
        title="Something went wrong"
        message="Your songs and takes are safe."
        onRetry={() => this.setState({hasCrashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}

export default CrashGuard;
