import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createFakeRemoteControl } from '../../test/fakeRemoteControl'
import { Button } from './Button'
import { FocusGroup, InputScope, RemoteControlContext } from './focus'

jest.mock('@expo/vector-icons/Feather', () => 'Feather')

function getButton(name: string) {
  return screen.getByRole('button', { name })
}

function renderGroups({ isDialogOpen = false, isEnabled = true }) {
  const remoteControl = createFakeRemoteControl()
  const handlers = { onScreenPress: jest.fn(), onScreenBack: jest.fn(), onDialogBack: jest.fn() }
  render(
    <RemoteControlContext value={remoteControl}>
      <InputScope isEnabled={isEnabled}>
        <FocusGroup onBack={handlers.onScreenBack}>
          <Button label="Screen" onPress={handlers.onScreenPress} hasPreferredFocus />
        </FocusGroup>
        {isDialogOpen && (
          <FocusGroup onBack={handlers.onDialogBack}>
            <Button label="Dialog" onPress={jest.fn()} hasPreferredFocus />
          </FocusGroup>
        )}
      </InputScope>
    </RemoteControlContext>,
  )
  return { ...handlers, pressBack: () => act(() => remoteControl.pressKey('back')) }
}

test('only the newest group asks Android for the focus and gets the keys', () => {
  const { onScreenBack, onDialogBack, pressBack } = renderGroups({ isDialogOpen: true })

  pressBack()

  expect(getButton('Dialog').props).toMatchObject({ hasTVPreferredFocus: true, focusable: true })
  expect(getButton('Screen').props).toMatchObject({ hasTVPreferredFocus: false, focusable: false })
  expect([onScreenBack.mock.calls.length, onDialogBack.mock.calls.length]).toEqual([0, 1])
})

test('a covered layer ignores presses and keys', () => {
  const { onScreenPress, onScreenBack, pressBack } = renderGroups({ isEnabled: false })

  fireEvent.press(getButton('Screen'))
  pressBack()

  expect(onScreenPress).not.toHaveBeenCalled()
  expect(onScreenBack).not.toHaveBeenCalled()
})

test('OK presses once, although Android sends both a key release and a click', () => {
  const { onScreenPress } = renderGroups({})
  const event = { nativeEvent: {} }

  for (const handlerName of ['onPressIn', 'onPressOut', 'onClick']) {
    act(() => getButton('Screen').props[handlerName](event))
  }

  expect(onScreenPress).toHaveBeenCalledTimes(1)
})
