<?xml version="1.0" encoding="UTF-8"?>
<!-- Answers, plays a tone, and refuses a re-INVITE. -->
<scenario name="refusedHold">
  <recv request="INVITE"/>
  <send><![CDATA[
    SIP/2.0 200 OK
    [last_Via:]
    [last_Record-Route:]
    [last_From:]
    [last_To:];tag=late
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
  <recv request="ACK"/>
  <nop><action><exec rtp_stream="tone.ulaw,-1,0"/></action></nop>
  <recv request="INVITE"/>
  <send><![CDATA[
    SIP/2.0 488 Not Acceptable Here
    [last_Via:]
    [last_From:]
    [last_To:]
    [last_Call-ID:]
    [last_CSeq:]
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
  <recv request="ACK"/>
  <recv request="BYE"/>
  <send><![CDATA[
    SIP/2.0 200 OK
    [last_Via:]
    [last_From:]
    [last_To:]
    [last_Call-ID:]
    [last_CSeq:]
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
</scenario>
