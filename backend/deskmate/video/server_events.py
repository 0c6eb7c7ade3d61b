from deskmate.core.events import ServerEvent
from deskmate.video.schemas import PublisherAnswer, SubscriberOffer, VideoConnection

PUBLISHER_ANSWERED = ServerEvent("video:publisherAnswer", PublisherAnswer)
SUBSCRIBER_OFFERED = ServerEvent("video:subscriberOffer", SubscriberOffer)
CONNECTION_CLOSED = ServerEvent("video:closed", VideoConnection)
