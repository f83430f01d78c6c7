package app.centitakt.recorderinput.core

private fun mapDirections(vararg directionsAtMs: Pair<Int, Long>): List<String?> {
  val mapper = VolumeDirectionMapper(repeatTimeoutMs = 500)
  return directionsAtMs.map { (direction, atMs) ->
    mapper.mapDirection(direction, atMs)?.let { "${it.key.wireName}.${it.phase.wireName}" }
  }
}

private fun trackPress(vararg isCapturingByPhase: Pair<KeyPhase, Boolean>): List<Boolean> {
  val tracker = KeyPressTracker()
  return isCapturingByPhase.map { (phase, isCapturing) ->
    tracker.shouldConsume(RecorderInput.Key(VolumeKey.VOLUME_DOWN, phase), isCapturing)
  }
}

fun testKeyMapping() {
  test("direction 0 releases the key that is down") {
    assertEquals(
      listOf("volumeUp.down", "volumeUp.up", "volumeDown.down", "volumeDown.up"),
      mapDirections(1 to 0, 0 to 80, -1 to 200, 0 to 280),
    )
  }

  test("the same direction within the timeout is a repeat") {
    assertEquals(
      listOf("volumeUp.down", "volumeUp.repeat", "volumeUp.repeat"),
      mapDirections(1 to 0, 1 to 500, 1 to 550),
    )
  }

  test("the same direction after the timeout is a new press") {
    assertEquals(listOf("volumeUp.down", "volumeUp.down"), mapDirections(1 to 0, 1 to 501))
  }

  test("a release without a press is ignored") {
    assertEquals(listOf(null), mapDirections(0 to 0))
  }

  test("the press that ends the capture is consumed until its release") {
    assertEquals(
      listOf(true, true, true, false),
      trackPress(KeyPhase.DOWN to true, KeyPhase.REPEAT to false, KeyPhase.UP to false, KeyPhase.DOWN to false),
    )
  }

  test("a press that began before the capture is left to the system") {
    assertEquals(
      listOf(false, false, false),
      trackPress(KeyPhase.DOWN to false, KeyPhase.REPEAT to true, KeyPhase.UP to true),
    )
  }

  test("a lost release does not consume a press after the capture") {
    assertEquals(
      listOf(true, false, false),
      trackPress(KeyPhase.DOWN to true, KeyPhase.DOWN to false, KeyPhase.UP to false),
    )
  }
}
