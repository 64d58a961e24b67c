"""gunicorn reads this file from its working directory."""

# A request fails if the server closes an idle connection just as the client reuses it. This timeout exceeds
# the idle timeout of load balancers (60 s), httpx (5 s) and Node (4 s), so the client closes first.
keepalive = 75

# Several servers of one user would otherwise compete for a socket in the home directory. Nothing uses it.
control_socket_disable = True
