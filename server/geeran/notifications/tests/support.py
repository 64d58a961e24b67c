import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from geeran.notifications.models import Notification, NotificationKind

GORUSH_BATCH_LIMIT = 100


class GorushHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        notifications = json.loads(self.rfile.read(int(self.headers["Content-Length"])))["notifications"]
        status, body = self.server.build_reply(self.path, notifications)
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def log_message(self, *arguments):
        pass


class FakeGorush(ThreadingHTTPServer):
    """A loopback server with the replies that gorush documents for POST /api/push in sync mode."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), GorushHandler)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.batches = []
        self.errors_by_token = {}
        self.status = 200
        self.on_batch = lambda: None

    def __enter__(self):
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *exception):
        self.shutdown()
        self.server_close()

    @property
    def notifications(self):
        return [notification for batch in self.batches for notification in batch]

    def build_reply(self, path, notifications):
        if path != "/api/push" or self.status != 200:
            return (404 if path != "/api/push" else self.status), {"message": "Refused"}
        if not notifications:
            return 400, {"code": 400, "message": "Notifications field is empty."}
        if len(notifications) > GORUSH_BATCH_LIMIT:
            return 400, {"code": 400, "message": f"Number of notifications({len(notifications)}) over limit(100)"}
        self.batches.append(notifications)
        self.on_batch()
        logs = [
            {"type": "failed-push", "token": token, "error": error} for token, error in self.errors_by_token.items()
        ]
        return 200, {"counts": len(notifications), "logs": logs, "success": "ok"}


def create_notification(user, **overrides):
    fields = {"kind": NotificationKind.PERMIT_USED, "record_id": "0123456789", "parameters": {"name": "Karim"}}
    return Notification.objects.create(user=user, **fields | overrides)


def register_device(client, push_handle="handle", platform="android"):
    response = client.post("/devices", {"platform": platform, "pushHandle": push_handle})
    assert response.status_code == 201, response.content
