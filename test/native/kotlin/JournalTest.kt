package app.centitakt.recorderinput.core

import java.io.File
import java.io.IOException

private val INPUTS = listOf(parseInput("volumeUp.down"), parseInput("stop"), RecorderInput.SelectStep(12))

private fun Journal.appendAndFlush(input: RecorderInput = parseInput("next"), recordingId: String = RECORDING_ID) =
  append(recordingId, input, buildTimestamp(1_799_000_000_000 + lastSequenceNumber)).also { flush() }

private fun writeJournal(directory: File): List<JournalEntry> {
  val journal = Journal(directory)
  return INPUTS.map { journal.appendAndFlush(it) }
}

fun testJournal() {
  test("the journal returns every kind of input after reopening") { directory ->
    writeJournal(directory)
    assertEquals(INPUTS, Journal(directory).readEntries(0).map { it.input })
  }

  test("the journal numbers entries from 1 and reads those after a number") { directory ->
    writeJournal(directory)
    assertEquals(listOf(2L, 3L), Journal(directory).readEntries(1).map { it.sequenceNumber })
  }

  test("a journal truncated at any byte keeps its complete entries and accepts new ones") { directory ->
    val entries = writeJournal(directory)
    val file = File(directory, "entries.log")
    val bytes = file.readBytes()
    for (byteCount in 0..bytes.size) {
      val truncatedBytes = bytes.copyOf(byteCount)
      file.writeBytes(truncatedBytes)
      val expectedEntries = entries.take(truncatedBytes.count { it == '\n'.code.toByte() })
      val journal = Journal(directory)
      assertEquals(expectedEntries, journal.readEntries(0), "byteCount $byteCount")
      val newEntry = journal.appendAndFlush()
      assertEquals(expectedEntries + newEntry, Journal(directory).readEntries(0), "byteCount $byteCount")
    }
  }

  test("a changed byte costs only its own entry") { directory ->
    val entries = writeJournal(directory)
    val file = File(directory, "entries.log")
    val bytes = file.readBytes()
    for (byteIndex in 0 until bytes.indexOf('\n'.code.toByte())) {
      file.writeBytes(bytes.copyOf().also { it[byteIndex] = (it[byteIndex].toInt() xor 0x81).toByte() })
      assertEquals(entries.drop(1), Journal(directory).readEntries(0), "byteIndex $byteIndex")
    }
  }

  test("separators in a recording ID survive reopening") { directory ->
    Journal(directory).appendAndFlush(recordingId = "a\tb\nü +%")
    assertEquals("a\tb\nü +%", Journal(directory).readEntries(0).single().recordingId)
  }

  test("acknowledged entries stay dropped after reopening") { directory ->
    val entries = writeJournal(directory)
    Journal(directory).acknowledgeEntries(2)
    assertEquals(entries.drop(2), Journal(directory).readEntries(0))
  }

  test("acknowledging every entry empties the file") { directory ->
    writeJournal(directory)
    Journal(directory).acknowledgeEntries(3)
    assertEquals(0L, File(directory, "entries.log").length())
  }

  test("the sequence continues after every entry was acknowledged") { directory ->
    writeJournal(directory)
    Journal(directory).acknowledgeEntries(3)
    assertEquals(4L, Journal(directory).appendAndFlush().sequenceNumber)
  }

  test("a late acknowledgement does not lower the sequence") { directory ->
    writeJournal(directory)
    Journal(directory).apply { acknowledgeEntries(3) }.acknowledgeEntries(1)
    assertEquals(3L, Journal(directory).lastSequenceNumber)
  }

  test("an entry whose write failed is written with the next one") { directory ->
    val journal = Journal(directory)
    val blockingDirectory = File(directory, "entries.log").apply { mkdir() }
    assertEquals(true, runCatching { journal.appendAndFlush() }.exceptionOrNull() is IOException)
    blockingDirectory.delete()
    journal.appendAndFlush()
    assertEquals(listOf(1L, 2L), Journal(directory).readEntries(0).map { it.sequenceNumber })
  }
}
