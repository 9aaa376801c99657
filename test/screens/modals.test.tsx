import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import '../../src/i18n/i18n';
import { Button } from '../../src/components/common/Button';
import { ConfirmationProvider, useConfirmation } from '../../src/components/common/ConfirmationProvider';
import { FullScreenModal } from '../../src/components/common/FullScreenModal';
import { useBottomInset } from '../../src/components/common/ScreenFrame';
import { showToast, ToastHost } from '../../src/components/common/ToastHost';
import { pressControl } from '../support/renderApp';

const getOuterModal = () => screen.UNSAFE_getAllByType(Modal)[0]!;
const getClosingModal = () =>
  screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible === false)!;

function Page({ modalContent }: { modalContent?: ReactNode }) {
  return (
    <ConfirmationProvider>
      {modalContent && <FullScreenModal onClose={jest.fn()}>{modalContent}</FullScreenModal>}
      <ToastHost />
    </ConfirmationProvider>
  );
}

function DeleteControl({ onAnswer }: { onAnswer: (isConfirmed: boolean) => void }) {
  const requestConfirmation = useConfirmation();
  const confirmDeletion = () =>
    void requestConfirmation({ title: 'Delete it?', confirmLabel: 'Yes' }).then(onAnswer);
  return <Button label="Delete" onPress={confirmDeletion} />;
}

function BottomInset() {
  return <Text>{`inset ${useBottomInset()}`}</Text>;
}

afterEach(() => jest.restoreAllMocks());

it('shows a toast inside the open modal', () => {
  const { rerender } = render(<Page />);
  rerender(<Page modalContent={<Text>Camera</Text>} />);
  act(() => showToast('danger', 'Storage is full'));
  expect(within(getOuterModal()).getByText('Storage is full')).toBeOnTheScreen();
});

it('keeps showing the toast of a modal that closes', () => {
  const { rerender } = render(<Page />);
  rerender(<Page modalContent={<Text>Camera</Text>} />);
  act(() => showToast('danger', 'Storage is full'));
  rerender(<Page />);
  expect(screen.getByText('Storage is full')).toBeOnTheScreen();
});

it('hides a dismissed toast from screen readers', () => {
  render(<Page />);
  act(() => showToast('danger', 'Storage is full'));
  act(() => Toast.hide());
  expect(screen.queryByText('Storage is full')).toBeNull();
});

it('shows a confirmation inside the modal that asks', async () => {
  render(<Page modalContent={<DeleteControl onAnswer={jest.fn()} />} />);
  await pressControl('Delete');
  expect(within(getOuterModal()).getByText('Delete it?')).toBeOnTheScreen();
});

it('clears the system bar in a modal that covers the tab bar', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 24, right: 0, bottom: 48, left: 0 }}>
      <BottomTabBarHeightContext value={80}>
        <Page modalContent={<BottomInset />} />
      </BottomTabBarHeightContext>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText('inset 48')).toBeOnTheScreen();
});

describe('on iOS', () => {
  it('reports an answer only after its dialog is dismissed', async () => {
    const onAnswer = jest.fn();
    render(<Page modalContent={<DeleteControl onAnswer={onAnswer} />} />);
    await pressControl('Delete');
    jest.replaceProperty(Platform, 'OS', 'ios');
    await pressControl('Yes');
    expect(onAnswer).not.toHaveBeenCalled();
    await act(async () => getClosingModal().props.onDismiss());
    expect(onAnswer).toHaveBeenCalledWith(true);
  });
});
