import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, describe, expect, it } from 'vitest';
import { serverForSuite } from '../testing/crew';

describe('the web app', () => {
  const webDir = mkdtempSync(join(tmpdir(), 'pestwork-web-'));
  const bundleName = `index-${'a1'.repeat(16)}.js`;
  const bundle = 'console.log("필지");\n'.repeat(500);
  writeFileSync(join(webDir, 'index.html'), '<title>Pest Control</title>');
  writeFileSync(join(webDir, bundleName), bundle);
  writeFileSync(join(webDir, `${bundleName}.gz`), gzipSync(bundle));
  writeFileSync(join(webDir, `${bundleName}.br`), brotliCompressSync(bundle));
  afterAll(() => rmSync(webDir, { recursive: true }));

  const mapTileUrl = 'https://{s}.tiles.example.com/{z}/{x}/{y}.png';
  const server = serverForSuite('sqlite', { webDir, mapTileUrl, mapAttribution: '© Example Maps' });

  it('is served at / under a content policy that works over plain HTTP', async () => {
    const { body, headers } = await server.app.inject('/');
    expect(body).toContain('Pest Control');
    expect(headers).toMatchObject({ 'cache-control': 'no-cache', 'x-content-type-options': 'nosniff' });
    expect(headers['content-security-policy']).toContain("default-src 'self';");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  });

  it.each([
    ['gzip', gunzipSync],
    ['gzip, deflate, br', brotliDecompressSync],
  ])('has its hashed files compressed for %s and cached for good', async (accepted, decompress) => {
    const response = await server.app.inject({
      url: `/${bundleName}`,
      headers: { 'accept-encoding': accepted },
    });
    expect(response.headers['cache-control']).toContain('immutable');
    expect(response.headers.vary).toBe('accept-encoding');
    expect(decompress(response.rawPayload).toString()).toBe(bundle);
  });

  it.each(['/?join=K7M2PX', '/app/settings', '/app/projects/1/work'])('opens at %s', async (url) => {
    const { body, headers } = await server.app.inject({ url, headers: { 'accept-encoding': 'br' } });
    expect(body).toContain('Pest Control');
    expect(headers['cache-control']).toBe('no-cache');
  });

  it("is told the operator's tile address, and allowed to load from it", async () => {
    const response = await server.app.inject('/web-settings.json');
    expect(response.json()).toEqual({ mapTileUrl, tileAttribution: '© Example Maps' });
    expect(response.headers['content-security-policy']).toMatch(
      /img-src [^;]* https:\/\/\*\.tiles\.example\.com;/,
    );
  });

  it.each(['/missing.js', '/%00', '/..%2fdata'])('answers %s with a refusal', async (url) => {
    expect((await server.app.inject(url)).json().error.code).toMatch(/not_found|invalid_input/);
  });

  it('keeps API replies out of caches', async () => {
    expect((await server.app.inject('/health')).headers['cache-control']).toBe('no-store');
  });
});
