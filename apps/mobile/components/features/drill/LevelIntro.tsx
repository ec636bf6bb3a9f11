import { getTargetMs, type SeriesRow } from "@sixain/dealer-engine";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { buildLevelIntroContent } from "@/components/features/games/buildLevelIntroContent";
import { Felt } from "@/components/features/table/Felt";
import { Screen } from "@/components/layout/Screen";
import { ScreenContent } from "@/components/layout/ScreenContent";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { AppText, MaxFontScaleContext, Overline } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { DefinitionList } from "@/components/ui/DefinitionList";
import { IconButton } from "@/components/ui/IconButton";
import { useLocale } from "@/i18n/useLocale";
import { dismissLevelIntro, quitSeries } from "@/stores/seriesStore";
import { spacing } from "@/theme/theme";

export function LevelIntro({ title, row }: { title: string; row: SeriesRow }): ReactNode {
  const locale = useLocale();
  const { t, formatWholeSeconds } = locale;
  const { game, level, mode, total } = row;
  const content = buildLevelIntroContent(game, level, locale);

  const footer = (
    <>
      <AppText color="textMuted" isCentered>
        {mode === "timed"
          ? t("intro.timed", { context: game, total, time: formatWholeSeconds(getTargetMs(level)) })
          : t("intro.practice", { total })}
      </AppText>
      <Button label={t("intro.start")} onPress={dismissLevelIntro} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={title}
        leading={<IconButton icon="close" label={t("common.close")} onPress={quitSeries} />}
      />
      <ScreenContent footer={footer}>
        <View style={styles.table}>
          <Felt />
          <View style={styles.heading}>
            <Overline color="feltText" isCentered>
              {t("intro.overline")}
            </Overline>
            <AppText role="heading" size="largeHeading" isBold isCentered>
              {t(`levels.${game}.${level}.name`)}
            </AppText>
            <AppText color="feltText" isCentered>
              {t(`levels.${game}.${level}.intro`)}
            </AppText>
          </View>
          <View style={styles.example}>
            <MaxFontScaleContext value={1}>{content.example}</MaxFontScaleContext>
          </View>
          <AppText size="subtitle" isCentered>
            {content.exampleText}{" "}
            <AppText size="subtitle" color="accent" isBold>
              {content.exampleResult}
            </AppText>
          </AppText>
          <DefinitionList definitions={content.rules} />
        </View>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: 1,
    gap: spacing.lg,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
  heading: { gap: spacing.xs },
  example: { alignItems: "center", gap: spacing.md },
});
