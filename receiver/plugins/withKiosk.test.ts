const { applyKioskManifest } = jest.requireActual('./withKiosk')

function createManifest() {
  const activity = { $: { 'android:name': '.MainActivity' }, 'intent-filter': [] }
  const application = { $: { 'android:name': '.MainApplication' }, activity: [activity] }
  return { manifest: { application: [application] } }
}

test('a second prebuild adds nothing to the manifest', () => {
  const firstResult = applyKioskManifest(createManifest())

  expect(applyKioskManifest(structuredClone(firstResult))).toEqual(firstResult)
})

test('the activity is locked to landscape and can be the home app', () => {
  const [activity] = applyKioskManifest(createManifest()).manifest.application[0].activity

  expect(activity.$['android:screenOrientation']).toBe('landscape')
  expect(JSON.stringify(activity['intent-filter'])).toContain('android.intent.category.HOME')
})
