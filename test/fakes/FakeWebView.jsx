import { formatOptionLabel } from '@secantly/domain/questions/rendering/createQuestionRenderer.js';
import { speakText } from '@secantly/domain/questions/rendering/speakText.js';
import renderA11yString from 'katex/contrib/render-a11y-string';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, Text, View } from 'react-native';

/** Speaks the pages' messages. It shows text as its source, and each option as a labelled button. */
export function FakeWebView({ ref, source, onMessage, ...props }) {
  const [content, setContent] = useState({});
  const { stem, options, explanation, solution } = content;
  const sendEvent = (event) => onMessage({ nativeEvent: { data: JSON.stringify(event) } });
  const sendReady = useEffectEvent(() => sendEvent({ type: 'ready' }));

  useImperativeHandle(ref, () => ({ postMessage: (data) => setContent(JSON.parse(data).content) }));
  useEffect(() => sendReady(), []);

  return (
    <View testID="web-view" {...props} content={content} onMessage={onMessage}>
      {stem && <Text testID="stem">{stem.stem}</Text>}
      {options?.items.map(({ id, text, state }, index) =>
        state === 'hidden' ? null : (
          <Pressable
            key={id}
            testID={`option-${id}`}
            role="button"
            aria-label={formatOptionLabel(speakText(text, renderA11yString), index, state)}
            disabled={options.isDisabled}
            onPress={() => sendEvent({ type: 'optionPress', optionId: id })}
          />
        ),
      )}
      {explanation && <Text>{explanation}</Text>}
      {solution && <Text>{solution}</Text>}
    </View>
  );
}
