/** Returns one of `choices`, always the same one for the same UUID. */
export function selectById<Choice>(choices: readonly Choice[], id: string): Choice {
  return choices[parseInt(id.slice(-6), 16) % choices.length] as Choice;
}
