<?xml version="1.0" encoding="UTF-8"?>
<!-- Plays a tone as early media for 3 s, then refuses the call. -->
<scenario name="announcement">
  <recv request="INVITE"/>
  <send><![CDATA[
    SIP/2.0 183 Session Progress
    [last_Via:]
    [last_Record-Route:]
    [last_From:]
    [last_To:];tag=early
    [last_Call-ID:]
    [last_CSeq:]
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Type: application/sdp
    Content-Length: [len]

    v=0
    o=- 1 1 IN IP4 [media_ip]
    s=-
    c=IN IP4 [media_ip]
    t=0 0
    m=audio [media_port] RTP/AVP 0
  ]]></send>
  <nop><action><exec rtp_stream="tone.ulaw,-1,0"/></action></nop>
  <pause milliseconds="3000"/>
  <send><![CDATA[
    SIP/2.0 480 Temporarily Unavailable
    [last_Via:]
    [last_Record-Route:]
    [last_From:]
    [last_To:];tag=early
    [last_Call-ID:]
    [last_CSeq:]
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
  <recv request="ACK"/>
</scenario>
