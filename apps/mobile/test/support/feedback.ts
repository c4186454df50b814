import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, pressLabels } from './app';
import { device } from './device';

export const getFeedbackField = () => screen.getByLabelText('Your feedback');
export const getPostedFeedback = () => device.backendApi.feedbackRequests.map(({ body }) => body);

export async function openFeedback() {
  await launchApp();
  await pressLabels('Settings', 'Send feedback');
}

export async function sendFeedback(text) {
  fireEvent.changeText(getFeedbackField(), text);
  await pressLabels('Send');
}
