import { act, render, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'
import { NativeWebsiteView, SETTLE_DELAY_MS } from './NativeWebsiteView'

const PAGE_URL = 'https://example.edu/news'
const mockShouldStartLoad = jest.fn()

// Only the native parts are replaced, so the library's own event handling runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: {
    shouldStartLoadWithLockIdentifier: (...values: unknown[]) => mockShouldStartLoad(...values),
  },
}))
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: {},
}))
jest.mock('../../../modules/kiosk/UnattendedWebContainer', () => ({
  UnattendedWebContainer: 'UnattendedWebContainer',
}))

const onReady = jest.fn()
const onError = jest.fn()

function fireNativeEvent(handlerName: string, nativeEvent: object = {}): void {
  const [nativeView] = screen.UNSAFE_root.findAll((node) => String(node.type) === 'RNCWebView')
  const event = {
    nativeEvent: { url: PAGE_URL, ...nativeEvent },
    persist() {},
    isDefaultPrevented: () => false,
  }
  act(() => nativeView?.props[handlerName](event))
}

async function renderView(probeReply: () => Promise<Response>): Promise<void> {
  jest.spyOn(globalThis, 'fetch').mockImplementation(probeReply)
  render(<NativeWebsiteView uri={PAGE_URL} onReady={onReady} onError={onError} />)
  await act(() => jest.advanceTimersByTimeAsync(0))
}

beforeEach(async () => {
  jest.useFakeTimers()
  jest.clearAllMocks()
  await renderView(async () => new Response(null, { headers: { 'Content-Type': 'text/html' } }))
})

test('a page is ready shortly after it has finished loading', () => {
  fireNativeEvent('onLoadingFinish')
  expect(onReady).not.toHaveBeenCalled()

  jest.advanceTimersByTime(SETTLE_DELAY_MS)

  expect(onReady).toHaveBeenCalledTimes(1)
})

test.each([
  ['onLoadingError', { description: 'net::ERR_NAME_NOT_RESOLVED' }, 'could not be reached'],
  ['onHttpError', { statusCode: 404 }, 'error 404'],
  ['onRenderProcessGone', { didCrash: true }, 'crashed'],
])(
  '%s fails the page, whichever side of it the finish event falls',
  (handlerName, nativeEvent, expectedReason) => {
    fireNativeEvent('onLoadingFinish')
    fireNativeEvent(handlerName, nativeEvent)
    fireNativeEvent('onLoadingFinish')
    jest.advanceTimersByTime(SETTLE_DELAY_MS)

    expect(onError).toHaveBeenCalledWith(expect.stringContaining(expectedReason))
    expect(onReady).not.toHaveBeenCalled()
  },
)

test.each([
  ['https://example.org/next', true],
  ['intent://scan/#Intent;scheme=example;end', false],
  ['market://details?id=org.example', false],
  ['file:///data/data', false],
])('navigation to %s is allowed: %s, and opens no other app', (url, isAllowed) => {
  fireNativeEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 1 })

  expect(mockShouldStartLoad).toHaveBeenCalledWith(isAllowed, 1)
  expect(Linking.canOpenURL).not.toHaveBeenCalled()
})

test('the page is inside the native view that blocks its dialogs and its focus', () => {
  expect(screen.toJSON()).toMatchObject({ type: 'UnattendedWebContainer' })
})

test.each([
  ['Content-Type', 'application/pdf'],
  ['Content-Disposition', 'attachment; filename=menu'],
])(
  'an address with %s: %s fails without a web view, which would stay blank',
  async (name, value) => {
    await renderView(async () => new Response(null, { headers: { [name]: value } }))

    expect(onError).toHaveBeenCalledWith('The address is a file, not a web page')
    expect(screen.toJSON()).toBeNull()
  },
)

test('a page whose server does not answer HEAD still loads', async () => {
  await renderView(() => Promise.reject(new Error('Connection reset')))

  fireNativeEvent('onLoadingFinish')
  jest.advanceTimersByTime(SETTLE_DELAY_MS)

  expect(onReady).toHaveBeenCalledTimes(1)
})
