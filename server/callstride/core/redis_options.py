# A request contacts Redis several times, and must still answer within the phone's 15 s timeout
# if Redis hangs. redis-py's default is 5 s for each attempt.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
