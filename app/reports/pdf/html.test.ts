import { html } from '@/app/reports/pdf/html';

test('an interpolated string is escaped', () => {
  const text = `<b title="x">'அ' & ஆ</b>`;

  expect(html`${text}`.markup).toBe('&lt;b title=&quot;x&quot;&gt;&#39;அ&#39; &amp; ஆ&lt;/b&gt;');
});

test('a nested template is escaped once', () => {
  const cell = html`<b>${'<1'}</b>`;

  expect(html`<p>${cell}</p>`.markup).toBe('<p><b>&lt;1</b></p>');
});

test('array items are escaped and joined without a separator', () => {
  expect(html`${['<', 0, ['>']]}`.markup).toBe('&lt;0&gt;');
});
