<?xml version="1.0" encoding="UTF-8"?>
<!-- Accepts a subscription, and tells of 2 new messages and then of 3. -->
<scenario name="mailbox">
  <recv request="SUBSCRIBE" rrs="true"><action>
    <ereg regexp=".*" search_in="hdr" header="From:" assign_to="subscriber"/>
  </action></recv>
  <send><![CDATA[
    SIP/2.0 200 OK
    [last_Via:]
    [last_Record-Route:]
    [last_From:]
    [last_To:];tag=pbx
    [last_Call-ID:]
    [last_CSeq:]
    Contact: <sip:2900@[local_ip]:[local_port]>
    Expires: 3600
    Content-Length: 0
  ]]></send>
  <send><![CDATA[
    NOTIFY [next_url] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-2
    [routes]
    From: <sip:2042@[local_ip]>;tag=pbx
    To:[$subscriber]
    Call-ID: [call_id]
    CSeq: 2 NOTIFY
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Event: message-summary
    Subscription-State: active;expires=3600
    Content-Type: application/simple-message-summary
    Content-Length: [len]

    Messages-Waiting: yes
    Message-Account: sip:2100@[local_ip]
    Voice-Message: 2/8 (0/0)
  ]]></send>
  <recv response="200"/>
  <send><![CDATA[
    NOTIFY [next_url] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-3
    [routes]
    From: <sip:2042@[local_ip]>;tag=pbx
    To:[$subscriber]
    Call-ID: [call_id]
    CSeq: 3 NOTIFY
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Event: message-summary
    Subscription-State: active;expires=3600
    Content-Type: application/simple-message-summary
    Content-Length: [len]

    Messages-Waiting: yes
    Message-Account: sip:2100@[local_ip]
    Voice-Message: 3/8 (0/0)
  ]]></send>
  <recv response="200"/>
</scenario>
