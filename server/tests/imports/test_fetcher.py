import asyncio
import gzip
import socket
import tracemalloc
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

import httpx
import pytest
from ssrfguard import Policy

from dogear.imports import limits
from dogear.imports.fetcher import create_public_transport

URL = "https://site.example/stew"


@pytest.fixture
def loopback_server(render_page):
    """Serves a recipe, and redirects /redirect to the host `internal.example`."""

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            server.requested_paths.append(self.path)
            self.send_response(302 if self.path == "/redirect" else 200)
            self.send_header("Location", f"http://internal.example:{server.server_port}/secret")
            self.end_headers()
            self.wfile.write(render_page().encode())

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        server.requested_paths = []
        Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


def resolve_to_loopback(host, port, *_):
    return [(socket.AF_INET, socket.SOCK_STREAM, socket.IPPROTO_TCP, "", ("127.0.0.1", port))]


class FirstHostTransport(httpx.AsyncBaseTransport):
    """Treats `public.example` as public, and guards every other host."""

    def __init__(self, port):
        ports = frozenset({port})
        allowing_policy = Policy(allowed_ports=ports, allowed_networks=("127.0.0.1/32",))
        self.allowing = create_public_transport(allowing_policy, resolve_to_loopback)
        self.guarded = create_public_transport(Policy(allowed_ports=ports), resolve_to_loopback)

    async def handle_async_request(self, request):
        transport = self.allowing if request.url.host == "public.example" else self.guarded
        return await transport.handle_async_request(request)


@pytest.fixture
def import_from_loopback(import_source, loopback_server):
    def run(host, path="/"):
        port = loopback_server.server_port
        return import_source(FirstHostTransport(port), url=f"http://{host}:{port}{path}")

    return run


def test_fetches_from_an_allowed_address(import_from_loopback):
    assert import_from_loopback("public.example").title == "Bean Stew"


@pytest.mark.parametrize("host", ["internal.example", "127.0.0.1", "[::ffff:127.0.0.1]"])
def test_refuses_a_non_public_address(import_from_loopback, loopback_server, host):
    result = import_from_loopback(host)

    assert (result.reason, result.fetch_url) == ("address_not_public", None)
    assert loopback_server.requested_paths == []


def test_refuses_a_redirect_to_a_non_public_address(import_from_loopback, loopback_server):
    result = import_from_loopback("public.example", "/redirect")

    assert result.reason == "address_not_public"
    assert loopback_server.requested_paths == ["/redirect"]


def test_drops_a_photo_at_a_non_public_address(import_source, loopback_server, render_page):
    port = loopback_server.server_port
    html = render_page(image=f"http://internal.example:{port}/photo.jpg")

    result = import_source(FirstHostTransport(port), url=URL, html=html)

    assert (result.status, result.image_url) == ("done", None)


def test_default_policy_refuses_the_loopback_server(import_source, loopback_server):
    url = f"http://127.0.0.1:{loopback_server.server_port}/"

    assert import_source(create_public_transport(), url=url).reason == "address_not_public"


def test_unknown_host_is_unreachable(import_source):
    def resolve_nothing(*_):
        raise socket.gaierror

    transport = create_public_transport(resolver=resolve_nothing)

    assert import_source(transport, url=URL).reason == "unreachable"


@pytest.mark.parametrize(
    "url",
    ["", "stew", "ftp://site.example/", "https://", "https://a b/", "https://me:pw@site.example/"],
)
def test_refuses_an_invalid_url(import_source, url):
    assert import_source(url=url).reason == "invalid_url"


@pytest.mark.parametrize(
    ("response", "reason"),
    [
        (httpx.Response(403), "blocked"),
        (httpx.Response(429), "blocked"),
        (httpx.Response(503, headers={"cf-mitigated": "challenge"}), "blocked"),
        (httpx.Response(200, html="<title>Just a moment...</title>"), "blocked"),
        (httpx.Response(404), "private_or_removed"),
        (httpx.Response(502), "unreachable"),
        (httpx.Response(302, headers={"location": ":https://]"}), "unreachable"),
        (httpx.Response(200, content=b"%PDF\x00\xff"), "no_recipe"),
        (httpx.Response(200), "no_recipe"),
        (httpx.Response(302, headers={"location": "file:///recipe"}), "invalid_url"),
    ],
)
def test_names_the_reason_of_a_failure(import_source, responses, response, reason):
    responses[URL] = response

    assert import_source(url=URL).reason == reason


@pytest.mark.parametrize(("redirect_count", "status"), [(5, "done"), (6, "failed")])
def test_follows_at_most_five_redirects(
    import_source, responses, render_page, redirect_count, status
):
    for index in range(redirect_count):
        responses[f"{URL}/{index}"] = httpx.Response(302, headers={"location": str(index + 1)})
    responses[f"{URL}/{redirect_count}"] = httpx.Response(200, html=render_page())

    result = import_source(url=f"{URL}/0")

    assert result.status == status


def test_size_limit_applies_after_decompression(import_source, responses):
    body = httpx.ByteStream(gzip.compress(b" " * (limits.MAX_PAGE_BYTES + 1)))
    responses[URL] = httpx.Response(200, headers={"content-encoding": "gzip"}, stream=body)

    result = import_source(url=URL)

    assert (result.reason, result.message) == (
        "too_large",
        "The response exceeds the limit of 10 MB.",
    )


def test_gzip_bomb_is_inflated_only_up_to_the_size_limit(import_source, responses):
    body = httpx.ByteStream(gzip.compress(bytes(6 * limits.MAX_PAGE_BYTES)))
    responses[URL] = httpx.Response(200, headers={"content-encoding": "gzip"}, stream=body)

    tracemalloc.start()
    import_source(url=URL)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 3 * limits.MAX_PAGE_BYTES


def test_refuses_nested_compression(import_source, responses, render_page):
    body = httpx.ByteStream(gzip.compress(gzip.compress(render_page().encode())))
    responses[URL] = httpx.Response(200, headers={"content-encoding": "gzip, gzip"}, stream=body)

    assert import_source(url=URL).reason == "unreachable"


def test_time_limit_covers_a_body_that_never_ends(import_source, responses, monkeypatch):
    async def stream_forever():
        while True:
            yield b" "
            await asyncio.sleep(0.001)

    monkeypatch.setattr(limits, "IMPORT_TIMEOUT_SECONDS", 0.05)
    responses[URL] = httpx.Response(200, content=stream_forever())

    assert import_source(url=URL).reason == "timed_out"


@pytest.mark.parametrize(
    ("encoding", "content_type", "declaration"),
    [
        ("utf-8", "text/html", ""),
        ("cp1252", "text/html; charset=windows-1252", ""),
        ("cp1252", "text/html", '<meta charset="iso-8859-1">'),
        ("cp1252", "text/html", ""),
        ("utf-16", "text/html", ""),
    ],
)
def test_decodes_the_page(
    import_source, responses, render_page, encoding, content_type, declaration
):
    page = declaration + render_page(
        name="Mac &amp; cheese", recipeIngredient=["2 dl rømme", "Jo’s"]
    )
    headers = {"content-type": content_type}
    responses[URL] = httpx.Response(200, headers=headers, content=page.encode(encoding))

    result = import_source(url=URL)

    assert result.title == "Mac & cheese"
    assert [line.raw_text for line in result.ingredients] == ["2 dl rømme", "Jo’s"]
