const USUAL_ECHO = 0.8;
const IMAGINED_QUESTIONS = 6;

/**
 * Some words of a question recur in the passage that answers it ("ark"), and
 * some only frame it ("happen", "kind"). Gives, for an English term's id, how
 * often the Translation Questions that have it find it beside their verses.
 */
export function learnEchoes(questions, counted) {
  const asked = new Map();
  const echoed = new Map();
  questions.forEach(({links: [link]}, at) => {
    const question = counted.questions[at];
    if (!link || !question) {
      return;
    }
    const around = [
      ...counted.verses.slice(Math.max(0, link.first - 2), link.last + 3),
      ...counted.subjects.slice(link.first, link.last + 1),
    ];
    question.ids.forEach((id, place) => {
      // Words of the answer alone count for less than 1.
      if (question.counts[place] >= 1) {
        const isEchoed = around.some((text) => text?.ids.includes(id));
        asked.set(id, (asked.get(id) ?? 0) + 1);
        echoed.set(id, (echoed.get(id) ?? 0) + Number(isEchoed));
      }
    });
  });
  return (id) =>
    ((echoed.get(id) ?? 0) + USUAL_ECHO * IMAGINED_QUESTIONS) /
    ((asked.get(id) ?? 0) + IMAGINED_QUESTIONS);
}
