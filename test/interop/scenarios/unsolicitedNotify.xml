<?xml version="1.0" encoding="UTF-8"?>
<!-- Tells of 5 new messages unasked, as Asterisk does. -->
<scenario name="unsolicitedNotify">
  <send><![CDATA[
    NOTIFY sip:[app]@[gateway] SIP/2.0
    Via: SIP/2.0/UDP [local_ip]:[local_port];branch=z9hG4bK-[pid]-call
    From: <sip:2900@[local_ip]>;tag=pbx
    To: <sip:[app]@[gateway]>
    Call-ID: [call_id]
    CSeq: 1 NOTIFY
    Max-Forwards: 70
    Contact: <sip:2900@[local_ip]:[local_port]>
    Event: message-summary
    Content-Type: application/simple-message-summary
    Content-Length: [len]

    Messages-Waiting: yes
    Message-Account: sip:2100@[local_ip]
    Voice-Message: 5/8 (0/0)
  ]]></send>
  <recv response="200"/>
</scenario>
