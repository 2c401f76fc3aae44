import { html } from './html';

test('text is escaped in content and in attributes', () => {
  const text = '<Sam> & "Jo"';

  expect(html`<b title="${text}">${text}</b>`.markup).toBe(
    '<b title="&lt;Sam&gt; &amp; &quot;Jo&quot;">&lt;Sam&gt; &amp; &quot;Jo&quot;</b>',
  );
});

test('nested templates are not escaped again', () => {
  expect(html`<p>${['&', html`<br />`]}</p>`.markup).toBe('<p>&amp;<br /></p>');
});

test('zero is rendered, unlike false, null and undefined', () => {
  expect(html`${[0, false, null, undefined]}`.markup).toBe('0');
});
