<?xml version="1.0" encoding="UTF-8"?>
<!-- Pings the app, calls it as [caller], and gives up once it rings. -->
<scenario name="callGivenUp">
  <send><![CDATA[
    OPTIONS sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-ping
    From: <sip:2900@[local_ip]>;tag=pbx
    To: <sip:[app]@[gateway]>
    Call-ID: [call_id]
    CSeq: 1 OPTIONS
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
  <recv response="200"/>
  <send><![CDATA[
    INVITE sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: [caller];tag=pbx
    To: <sip:[app]@[gateway]>
    Call-ID: [call_id]
    CSeq: 2 INVITE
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
  <recv response="180"/>
  <send><![CDATA[
    CANCEL sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: [caller];tag=pbx
    To: <sip:[app]@[gateway]>
    Call-ID: [call_id]
    CSeq: 2 CANCEL
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
  <!-- The two replies come in either order. -->
  <recv response="200" optional="true"/>
  <recv response="487"/>
  <send><![CDATA[
    ACK sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: [caller];tag=pbx
    [last_To:]
    Call-ID: [call_id]
    CSeq: 2 ACK
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Content-Length: 0
  ]]></send>
</scenario>
