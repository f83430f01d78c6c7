package app.centitakt.recorderinput.core

import java.io.File

private fun openEngine(directory: File) = CaptureEngine(directory) { exception -> throw exception }

private fun startEngine(directory: File, displayState: DisplayState = buildDisplayState()) =
  openEngine(directory).apply { startCapture(RECORDING_ID, displayState, epochMs = 0) }

private fun CaptureEngine.send(input: String, atMs: Long) = appendInput(parseInput(input), buildTimestamp(atMs))

fun testCaptureEngine() {
  test("input outside a capture is not journaled") { directory ->
    val engine = openEngine(directory).apply { send("next", 1000) }
    assertEquals(emptyList(), engine.journal.readEntries(0))
  }

  test("Stop is journaled and ends the capture") { directory ->
    val engine = startEngine(directory).apply { send("volumeDown.down", 1000) }
    assertNull(engine.capture)
    assertEquals(parseInput("volumeDown.down"), engine.journal.readEntries(0).single().input)
  }

  test("a restart continues a running recording at its step") { directory ->
    startEngine(directory).send("next", 1000)
    assertEquals(StepCursor(Phase.RUNNING, 1, 1000, 0), openEngine(directory).capture?.cursor)
  }

  test("a restart between key-down and release still recognises the hold") { directory ->
    startEngine(directory).send("volumeUp.down", 1000)
    assertEquals(Feedback.INTERRUPTION, openEngine(directory).send("volumeUp.up", 2000))
  }

  test("a restart after Stop captures nothing") { directory ->
    startEngine(directory).send("stop", 1000)
    assertNull(openEngine(directory).capture)
  }

  test("a restart before Start captures nothing") { directory ->
    startEngine(directory, buildDisplayState(Phase.READY))
    assertNull(openEngine(directory).capture)
  }

  test("a damaged capture file is reported and captures nothing") { directory ->
    File(directory, "capture").writeText("damaged")
    var errorCount = 0
    assertNull(CaptureEngine(directory) { errorCount += 1 }.capture)
    assertEquals(1, errorCount)
  }

  test("an outdated display state does not move the cursor back") { directory ->
    val engine = startEngine(directory).apply { repeat(2) { send("next", 1000L + it) } }
    engine.updateDisplayState(buildDisplayState(stepIndex = 1, sequenceNumber = 1), epochMs = 2000)
    assertEquals(2, engine.capture?.cursor?.stepIndex)
  }

  test("the display state of an undo applies although a key-down has followed") { directory ->
    val engine = startEngine(directory)
    listOf("next", "undo", "volumeUp.down").forEach { engine.send(it, 1000) }
    engine.updateDisplayState(buildDisplayState(stepIndex = 0, sequenceNumber = 2), epochMs = 1000)
    engine.send("volumeUp.up", 1100)
    assertEquals(1, engine.capture?.cursor?.stepIndex)
  }

  test("the step's clock continues after an interruption that JavaScript reported") { directory ->
    val engine = startEngine(directory, buildDisplayState(Phase.INTERRUPTED).copy(accumulatedStepMs = 3000))
    engine.send("interrupt", 10_000)
    assertEquals(7000L, engine.capture?.cursor?.clockBaseEpochMs)
  }

  test("starting with a display state from before Stop captures nothing") { directory ->
    val engine = startEngine(directory).apply { send("stop", 1000) }
    engine.startCapture(RECORDING_ID, buildDisplayState(sequenceNumber = 0), epochMs = 2000)
    assertNull(engine.capture)
  }

  test("Resume captures again after Stop") { directory ->
    val engine = startEngine(directory).apply { send("stop", 1000) }
    engine.startCapture(RECORDING_ID, buildDisplayState(sequenceNumber = 1), epochMs = 2000)
    engine.send("undo", 2000)
    assertEquals(Phase.RUNNING, engine.capture?.cursor?.phase)
  }

  test("a lost journal continues after the database's sequence number") { directory ->
    val engine = startEngine(directory, buildDisplayState(sequenceNumber = 500)).apply { send("next", 1000) }
    assertEquals(501L, engine.journal.readEntries(500).single().sequenceNumber)
  }

  test("input stays readable when the disk refuses it") { directory ->
    val engine = CaptureEngine(directory) {}
    engine.startCapture(RECORDING_ID, buildDisplayState(), epochMs = 0)
    directory.deleteRecursively()
    engine.send("next", 1000)
    assertEquals(1, engine.journal.readEntries(0).size)
  }

  test("a restart does not reuse the sequence number of an entry that the disk refused") { directory ->
    val engine = CaptureEngine(directory) {}
    engine.startCapture(RECORDING_ID, buildDisplayState(), epochMs = 0)
    val entriesFile = File(directory, "entries.log").apply { mkdir() }
    engine.send("next", 1000)
    val appliedSequenceNumber = engine.journal.lastSequenceNumber
    entriesFile.delete()

    val restartedEngine = openEngine(directory).apply { send("next", 2000) }
    assertEquals(buildTimestamp(2000), restartedEngine.journal.readEntries(appliedSequenceNumber).single().timestamp)
  }

  test("in the key test, volume down vibrates and never ends the capture") { directory ->
    val engine = startEngine(directory, buildDisplayState(Phase.KEY_TEST))
    assertEquals(List(3) { Feedback.STEP }, List(3) { engine.send("volumeDown.down", 1000L * it) })
  }
}
