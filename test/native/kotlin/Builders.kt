package app.centitakt.recorderinput.core

const val RECORDING_ID = "study/recording"

private val LABEL_NAMES =
  listOf("channelName", "ready", "interrupted", "start", "next", "interrupt", "endInterruption", "stop")

fun buildTimestamp(atMs: Long) = Timestamp(monotonicMs = atMs, epochMs = atMs, clockId = "boot")

/** [text] is an action such as "next", or a key with its phase such as "volumeUp.down". */
fun parseInput(text: String): RecorderInput {
  val parts = text.split(".")
  if (parts.size == 1) return RecorderInput.Action(parseWireName<RecorderAction>(text))
  return RecorderInput.Key(parseWireName<VolumeKey>(parts[0]), parseWireName<KeyPhase>(parts[1]))
}

fun buildDisplayState(phase: Phase = Phase.RUNNING, stepIndex: Int = 0, sequenceNumber: Long = 0) = DisplayState(
  title = "Press bearing",
  advancesStep = true,
  stepNames = listOf("A", "B", "C"),
  phase = phase,
  stepIndex = stepIndex,
  elapsedMs = 0,
  accumulatedStepMs = 0,
  sequenceNumber = sequenceNumber,
  labels = LABEL_NAMES.associateWith { "$it label" },
)

fun buildCapture(displayState: DisplayState, epochMs: Long = 0) =
  Capture(RECORDING_ID, displayState, createStepCursor(displayState, epochMs))
