import { get } from 'node:http';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

/**
 * React Native's XMLHttpRequest, over real HTTP on loopback. As on a phone it needs no JS timer
 * and unzips by itself; as on Android, a progress event's `loaded` never moves.
 * Any other address is unreachable, so no test can call a real service.
 */
export function createNetwork() {
  const network = { open: new Set(), urls: [], longestBody: 0 };

  network.connect = () => {
    let isClosed = false;

    class XMLHttpRequest {
      status = 0;
      responseText = '';
      headers = { 'Accept-Encoding': 'gzip' };

      open(_method, url) {
        this.url = url;
      }

      setRequestHeader(name, value) {
        this.headers[name] = value;
      }

      send() {
        if (isClosed) return;
        this.id = String(network.urls.push(this.url));
        network.open.add(this);
        const end = handler => network.open.delete(this) && this[handler]?.();
        if (!this.url.startsWith('http://127.0.0.1:')) return setImmediate(end, 'onerror');

        const headers = { ...this.headers, 'X-Request': this.id };
        this.socket = get(this.url, { headers, agent: false }, response => {
          this.status = response.statusCode;
          this.readyState = 2;
          this.onreadystatechange?.();
          const body = createGunzip().setEncoding('utf8');
          pipeline(response, body, error => error && end('onerror'));
          body.on('end', () => end('onload'));
          body.on('data', text => {
            if (!network.open.has(this)) return;
            this.responseText += text;
            this.readyState = 3;
            network.longestBody = Math.max(network.longestBody, this.responseText.length);
            this.onreadystatechange?.();
            this.onprogress?.({ loaded: 0 });
          });
        }).on('error', () => end('onerror'));
      }

      abort() {
        this.readyState = 4;
        if (network.open.delete(this)) this.onreadystatechange?.();
        this.socket?.destroy();
      }
    }

    function close() {
      isClosed = true;
      network.open.forEach(request => request.socket?.destroy());
      network.open.clear();
    }
    return { XMLHttpRequest, close };
  };
  return network;
}
