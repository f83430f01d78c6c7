package app.centitakt.recorderinput.core

import java.io.File
import java.nio.file.Files
import kotlin.system.exitProcess

private var failureCount = 0

/** Runs [body] with an empty directory and prints the result. */
fun test(title: String, body: (directory: File) -> Unit) {
  val directory = Files.createTempDirectory("recorder-input").toFile()
  runCatching { body(directory) }
    .onSuccess { println("pass: $title") }
    .onFailure { error ->
      failureCount += 1
      println("FAIL: $title\n${error.stackTraceToString()}")
    }
  directory.deleteRecursively()
}

fun <T> assertEquals(expected: T, actual: T, context: String = "") =
  check(expected == actual) { "Expected $expected but got $actual. $context" }

fun assertNull(actual: Any?) = assertEquals(null, actual)

fun main(arguments: Array<String>) {
  testJournal()
  testKeyMapping()
  testStepCursor(casesFile = File(arguments.single()))
  testCaptureEngine()
  testNotificationContent()
  exitProcess(if (failureCount == 0) 0 else 1)
}
