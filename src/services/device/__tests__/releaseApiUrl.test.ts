import { releaseApiUrl } from '../releaseApiUrl';

it.each([undefined, '', 'http://kerbline.example.com', 'https://'])('refuses %p', (setting) => {
  expect(() => releaseApiUrl(setting)).toThrow('EXPO_PUBLIC_API_URL');
});

it('drops a closing slash', () => {
  expect(releaseApiUrl('https://example.com/kerbline/')).toBe('https://example.com/kerbline');
});
