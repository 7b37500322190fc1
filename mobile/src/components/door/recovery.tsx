import { SECOND } from '@doorplate/core';
import { Component, type ReactNode } from 'react';
import { Interlude } from './interlude';

const RETRY_AFTER = 5 * SECOND;

/** Draws its children afresh after an error, again and again, since nobody is there to tap. */
export class Recovery extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };
  private retry?: ReturnType<typeof setTimeout>;

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch() {
    clearTimeout(this.retry);
    this.retry = setTimeout(() => this.setState({ failed: false }), RETRY_AFTER);
  }

  override componentWillUnmount() {
    clearTimeout(this.retry);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Interlude title="Back in a moment" message="The display is restarting by itself" />;
  }
}
