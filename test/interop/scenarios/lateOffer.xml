<?xml version="1.0" encoding="UTF-8"?>
<!-- Calls without SDP, plays a tone, and takes the keys 1 and # by INFO alone. -->
<scenario name="lateOffer">
  <send><![CDATA[
    INVITE sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: <sip:2900@[local_ip]>;tag=pbx
    To: <sip:[app]@[gateway]>
    Call-ID: [call_id]
    CSeq: 1 INVITE
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
  <recv response="100" optional="true"/>
  <recv response="180"/>
  <recv response="200" rrs="true"/>
  <send><![CDATA[
    ACK [next_url] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-ack
    [routes]
    From: <sip:2900@[local_ip]>;tag=pbx
    [last_To:]
    Call-ID: [call_id]
    CSeq: 1 ACK
    Max-Forwards: 70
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
  <recv request="INFO"><action>
    <ereg regexp="^Signal=1" search_in="body" check_it="true" assign_to="key"/>
  </action></recv>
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
  <recv request="INFO"><action>
    <ereg regexp="^Signal=#" search_in="body" check_it="true" assign_to="key"/>
  </action></recv>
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
  <send><![CDATA[
    BYE [next_url] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-bye
    [routes]
    From: <sip:2900@[local_ip]>;tag=pbx
    To: <sip:[app]@[gateway]>[peer_tag_param]
    Call-ID: [call_id]
    CSeq: 2 BYE
    Max-Forwards: 70
    Content-Length: 0
  ]]></send>
  <recv response="200"/>
</scenario>
