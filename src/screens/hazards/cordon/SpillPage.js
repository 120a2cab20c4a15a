import compact from 'lodash/compact.js';
import { View } from 'react-native';
import { formatPoint } from '../../../../domain/coordinates.js';
import { dependsOn } from '../../../../domain/hazmat.js';
import { containerRows, materialsNumbered } from '../../../../domain/hazmat/lookUp.js';
import { hazardWords } from '../../../../domain/hazmat/words.js';
import {
  Caption,
  Card,
  Choice,
  layouts,
  Row,
  ToggleRow,
  useDialogs,
} from '../../../components/index.js';
import { useText, useToolActions } from '../../../context/stores.js';
import { StaleTag } from '../DataAge.js';
import { windCourse } from '../weatherWords.js';

function Either({ form, field, no }) {
  const { t } = useText();
  return (
    <View style={layouts.grow}>
      <Choice
        hideLabel
        label={t(`cordon.either.${field}`)}
        value={form.cordon[field]}
        options={[
          { value: false, label: t(`cordon.${no}`) },
          { value: true, label: t(`cordon.${field}`) },
        ]}
        onChange={(value) => form.fill({ [field]: value })}
      />
    </View>
  );
}

/** Asked only where the `answers`, each `[value, label]`, give different distances. */
function Question({ form, field, icon, answers }) {
  const { t } = useText();
  const dialogs = useDialogs();
  if (
    !dependsOn(
      form.cordon,
      field,
      answers.map(([value]) => value),
    )
  )
    return null;
  const all = [...answers, [null, t('cordon.worstCase')]];
  const title = t(`cordon.ask.${field}`);
  const [, chosen] = all.find(([value]) => value === form.cordon[field]) ?? all.at(-1);

  async function ask() {
    const options = all.map(([, label]) => ({ value: label, label }));
    const answer = await dialogs.choose({ title, options, value: chosen });
    if (answer) form.fill({ [field]: all.find(([, label]) => label === answer)[0] });
  }
  return <Row icon={icon} title={title} subtitle={chosen} onPress={ask} />;
}

export function SpillPage({ form, onOpen }) {
  const text = useText();
  const { t } = text;
  const { pickPoint } = useToolActions();
  const { cordon, fill } = form;
  const { lat, lon, wind, windDirDeg } = cordon;

  async function move() {
    const place = await pickPoint({ title: t('cordon.place'), initial: { lat, lon } });
    if (place) form.moveTo(place);
  }

  return (
    <>
      <View style={layouts.wrap}>
        <Either form={form} field="large" no="small" />
        <Either form={form} field="night" no="day" />
      </View>
      <Card>
        <ToggleRow
          icon="bonfire"
          title={t('cordon.fire')}
          value={cordon.fire}
          onChange={(fire) => fill({ fire })}
        />
        <Question
          form={form}
          field="container"
          icon="cube"
          answers={containerRows(cordon.un).map(({ container }) => [
            container,
            t(`cordon.containers.${container}`),
          ])}
        />
        <Question
          form={form}
          field="material"
          icon="flask"
          answers={materialsNumbered(cordon.un).map(({ name }) => [name, name])}
        />
        <Question
          form={form}
          field="inWater"
          icon="water"
          answers={[
            [false, t('cordon.onLand')],
            [true, t('cordon.inWater')],
          ]}
        />
        {dependsOn(cordon, 'solid', [false, true]) && (
          <ToggleRow
            icon="prism"
            title={t('cordon.solid')}
            value={cordon.solid}
            onChange={(solid) => fill({ solid })}
          />
        )}
        <Row
          icon="partly-sunny"
          title={t('cordon.page.wind')}
          subtitle={compact([
            windDirDeg === null ? t('cordon.noDirection') : windCourse(windDirDeg, text),
            wind && t(`cordon.winds.${wind}`),
          ]).join(' · ')}
          onPress={() => onOpen('wind')}
        >
          <View style={layouts.row}>
            <StaleTag layer="weather" time={cordon.windAt} />
          </View>
        </Row>
        <Row
          icon="home"
          title={t('cordon.page.inside')}
          subtitle={t('cordon.insideHint')}
          onPress={() => onOpen('inside')}
        />
        <Row
          icon="location"
          title={t('cordon.place')}
          subtitle={formatPoint(cordon)}
          onPress={move}
        />
      </Card>
      <Caption>{`${hazardWords(cordon, text)}. ${t(`cordon.rules.${text.units}`)}`}</Caption>
    </>
  );
}
