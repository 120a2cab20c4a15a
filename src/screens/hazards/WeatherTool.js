import { StyleSheet, View } from 'react-native';
import { distanceM } from '../../../domain/geo.js';
import { Card, inLine, Sheet, space, Text } from '../../components/index.js';
import { useHazardViewActions, useText, useToolActions } from '../../context/stores.js';
import { Credit } from './Credit.js';
import { DataAge } from './DataAge.js';
import { FeedAbsence, FeedTrouble } from './FeedState.js';
import { Figure, FigureRow } from './Figure.js';
import { useFeed } from './useFeed.js';
import { weatherWords, windCourse } from './weatherWords.js';
import { WindDial } from './WindDial.js';

function Conditions({ weather }) {
  const text = useText();
  const words = weatherWords(weather, text);
  return (
    <>
      <View style={styles.wind}>
        <WindDial fromDeg={weather.windDirDeg} size={112} />
        <View style={styles.words}>
          <Text variant="display">{words.wind ?? '–'}</Text>
          {weather.windDirDeg !== null && (
            <Text variant="label">{windCourse(weather.windDirDeg, text)}</Text>
          )}
          <DataAge layer="weather" time={weather.fetchedAt} />
        </View>
      </View>
      <Card padded>
        <FigureRow>
          {['temperature', 'rain', 'cloud'].map((name) => (
            <Figure key={name} label={text.t(`weather.${name}`)} value={words[name]} />
          ))}
        </FigureRow>
      </Card>
      <Credit credit={weather.credit} />
    </>
  );
}

export function WeatherTool() {
  const { t, format } = useText();
  const toolActions = useToolActions();
  const { currentSite } = useHazardViewActions();
  const feed = useFeed('weather');
  const site = currentSite();
  const distance = feed.data && format.distance(distanceM(site, feed.data));
  return (
    <Sheet
      title={t('hazards.layer.weather')}
      subtitle={distance && t(`weather.awayFrom.${site.kind}`, { distance })}
      onClose={toolActions.closeTool}
    >
      {feed.absence ? (
        <FeedAbsence feed={feed} />
      ) : (
        <>
          <FeedTrouble feed={feed} />
          <Conditions weather={feed.data} />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wind: { ...inLine, gap: space.md },
  words: { flex: 1, gap: 2 },
});
