<?xml version="1.0" encoding="UTF-8"?>
<!-- Calls a phone that has unregistered. -->
<scenario name="staleBinding">
  <send><![CDATA[
    INVITE sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: <sip:2900@[local_ip]>;tag=pbx
    To: <sip:[app]@[gateway]>
    Call-ID: [call_id]
    CSeq: 1 INVITE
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
  <recv response="100" optional="true"/>
  <recv response="480"/>
  <send><![CDATA[
    ACK sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: <sip:2900@[local_ip]>;tag=pbx
    [last_To:]
    Call-ID: [call_id]
    CSeq: 1 ACK
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
</scenario>
