import { calculateMsPerQuestion, type GradedAttempt } from "@sixain/dealer-engine";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { GradeIcon } from "@/components/features/drill/GradeHeader";
import { buildCorrectionContent } from "@/components/features/games/buildCorrectionContent";
import { Icon } from "@/components/ui/Icon";
import { ListItem } from "@/components/ui/ListItem";
import { ListPanel } from "@/components/ui/Panel";
import { Section } from "@/components/ui/Section";
import { useLocale } from "@/i18n/useLocale";

/** Lists the wrong answers first. The correct ones are collapsed into one row. */
export function ReviewList({ attempts }: { attempts: readonly GradedAttempt[] }): ReactNode {
  const locale = useLocale();
  const { t, formatSeconds } = locale;
  const [isExpanded, setIsExpanded] = useState(false);
  const correctAttempts = attempts.filter((attempt) => attempt.gradeResult.isCorrect);
  const wrongAttempts = attempts.filter((attempt) => !attempt.gradeResult.isCorrect);

  function renderAttempt(attempt: GradedAttempt): ReactNode {
    const { gradeResult } = attempt;
    const index = attempts.indexOf(attempt);
    const { title, answerText, expectedText } = buildCorrectionContent(gradeResult, locale);
    const details = gradeResult.isCorrect
      ? [expectedText, formatSeconds(calculateMsPerQuestion(attempt))]
      : [answerText ?? t("correction.timeout"), expectedText];
    return (
      <ListItem
        key={index}
        title={title}
        detail={details.join(" · ")}
        leading={<GradeIcon gradeResult={gradeResult} />}
        trailing={<Icon name="chevron-forward" />}
        onPress={() => router.navigate({ pathname: "/review", params: { index } })}
      />
    );
  }

  return (
    <Section title={t("result.review")}>
      <ListPanel>
        {wrongAttempts.map(renderAttempt)}
        {correctAttempts.length > 0 && (
          <ListItem
            title={t("result.correctAnswers", { count: correctAttempts.length })}
            detail={t("result.fastest", {
              time: formatSeconds(Math.min(...correctAttempts.map(calculateMsPerQuestion))),
            })}
            leading={<Icon name="checkmark-done-circle" size={26} color="correct" />}
            trailing={<Icon name={isExpanded ? "chevron-up" : "chevron-down"} />}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
        {isExpanded && correctAttempts.map(renderAttempt)}
      </ListPanel>
    </Section>
  );
}
