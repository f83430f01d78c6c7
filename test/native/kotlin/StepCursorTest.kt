package app.centitakt.recorderinput.core

import java.io.File

private fun formatFeedback(feedback: Feedback?): String = when (feedback) {
  null -> "-"
  Feedback.CYCLE_END -> "cycleEnd"
  else -> feedback.name.lowercase()
}

private fun runCase(mode: String, rows: List<List<String>>): List<List<String>> {
  var capture = buildCapture(buildDisplayState(Phase.READY).copy(advancesStep = mode == "time"))
  return rows.mapIndexed { rowIndex, (atMs, inputText) ->
    val entry = JournalEntry(RECORDING_ID, rowIndex + 1L, buildTimestamp(atMs.toLong()), parseInput(inputText))
    val previous = capture
    capture = previous.applyEntry(entry)
    val cursor = capture.cursor
    val clockMs = if (capture.isRecording) "${atMs.toLong() - cursor.clockBaseEpochMs}" else "-"
    val feedback = formatFeedback(capture.getFeedback(previous, entry.input))
    listOf(atMs, inputText, cursor.phase.wireName, "${cursor.stepIndex}", clockMs, feedback)
  }
}

fun testStepCursor(casesFile: File) {
  val blocks = casesFile.readText().trim().split(Regex("\r?\n\r?\n")).drop(1)
  check(blocks.isNotEmpty()) { "$casesFile has no cases" }
  for (block in blocks) {
    val lines = block.lines()
    val (mode, title) = lines.first().split(": ")
    val rows = lines.drop(1).map { it.split(Regex(" +")) }
    test("step cursor: $title") { assertEquals(rows, runCase(mode, rows)) }
  }
}
