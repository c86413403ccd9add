/** An answer remembers its question and its place, because a business may edit them while she types. */
export type TypedAnswer = { question: string; position: number; text: string };

/** Answers follow their question when it moves, and keep their place when it is reworded. */
export function matchAnswers(questions: readonly string[], typed: readonly TypedAnswer[]) {
  const matches = questions.map((question, position) => {
    const same = typed.filter((answer) => answer.question === question);
    const asksTwice = questions.indexOf(question) !== questions.lastIndexOf(question);
    return (
      same.find((answer) => !asksTwice || answer.position === position) ??
      typed.find((answer) => answer.position === position && !questions.includes(answer.question))
    );
  });
  return {
    answers: matches.map((answer) => answer?.text ?? ''),
    unasked: typed.filter((answer) => answer.text.trim() && !matches.includes(answer)),
    withAnswer: (position: number, text: string): TypedAnswer[] => [
      ...typed.filter((answer) => answer !== matches[position]),
      { question: questions[position] ?? '', position, text },
    ],
  };
}
