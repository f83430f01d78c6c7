package app.centitakt.recorderinput.core

private fun createContent(phase: Phase, epochMs: Long = 0) =
  createNotificationContent(buildCapture(buildDisplayState(phase, stepIndex = 1), epochMs))

fun testNotificationContent() {
  test("the notification shows the running step's name") {
    assertEquals("B", createContent(Phase.RUNNING).title)
  }

  test("the notification of a running step offers Next, Interrupt and Stop") {
    assertEquals(listOf("next", "interrupt", "stop"), createContent(Phase.RUNNING).buttons.map { it.action.wireName })
  }

  test("the notification of an interruption offers to end it") {
    assertEquals(
      NotificationButton(RecorderAction.INTERRUPT, "endInterruption label"),
      createContent(Phase.INTERRUPTED).buttons.first(),
    )
  }

  test("the chronometer counts from the step's start") {
    assertEquals(42_000L, createContent(Phase.RUNNING, epochMs = 42_020).chronometerBaseEpochMs)
  }

  test("the notification has no chronometer before Start") {
    assertNull(createContent(Phase.READY).chronometerBaseEpochMs)
  }
}
